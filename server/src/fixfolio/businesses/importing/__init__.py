"""Imports listings from a table or from OpenStreetMap GeoJSON."""
