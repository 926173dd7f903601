def test_health_returns_ok(client):
    assert client.get("/health").json() == {"status": "ok"}
