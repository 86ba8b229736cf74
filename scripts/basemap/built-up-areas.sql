-- Outlines built-up areas: each postcode is buffered by 140 m, and their union is eroded by 85 m.
-- The union runs per 10 km cell to bound its cost. Cells overlap by 225 m so that no seam shows.
WITH
  points AS (
    SELECT DISTINCT ROUND(ST_X(geom) / 40) * 40 AS x, ROUND(ST_Y(geom) / 40) * 40 AS y
    FROM postcodes
  ),
  margins (dx, dy) AS (VALUES (-225, -225), (-225, 225), (225, -225), (225, 225)),
  cell_points AS (
    SELECT DISTINCT FLOOR((x + dx) / 10000) AS cell_x, FLOOR((y + dy) / 10000) AS cell_y, x, y
    FROM points, margins
  ),
  areas AS (
    SELECT ST_Union(ST_Buffer(MakePoint(x, y, 27700), 140, 3)) AS geom
    FROM cell_points
    GROUP BY cell_x, cell_y
  )
-- Eroding by a further 60 m and restoring it drops isolated postcodes.
SELECT ST_Transform(ST_SimplifyPreserveTopology(ST_Buffer(ST_Buffer(geom, -145, 3), 60, 3), 18), 4326) AS geom
FROM areas
