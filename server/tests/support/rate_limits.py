from pannio.core.rate_limits import enforce_rate_limit


def exhaust_rate_limit(runtime, limit, subject):
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        for _ in range(limit.max_hits):
            enforce_rate_limit(session, limit, subject, now)


def get_retry_after_seconds(response):
    """Return the header of a response that is expected to be a 429."""
    assert response.status_code == 429, response.text
    return int(response.headers["Retry-After"])
