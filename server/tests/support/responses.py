def get_error(response):
    """Return the status and error code of `response`, for comparison in one assertion."""
    return response.status_code, response.json().get("code")
