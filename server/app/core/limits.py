"""Limits of size, rate and lifetime. docs/server.md lists the same values."""

from datetime import timedelta

MAX_PDF_BYTES = 25 * 1024 * 1024
MAX_JSON_BODY_BYTES = 16 * 1024
MAX_FORM_FIELD_BYTES = 8 * 1024
# The margin holds the multipart boundaries, the part headers and the path field.
MAX_UPLOAD_BODY_BYTES = MAX_PDF_BYTES + 16 * 1024

MAX_PATH_BYTES = 768
MAX_PATH_SEGMENT_BYTES = 255
MAX_PATH_SEGMENT_COUNT = 16

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

MAX_LOGIN_FAILURES_PER_ACCOUNT = 10
MAX_LOGIN_FAILURES_PER_ADDRESS = 100
LOGIN_FAILURE_WINDOW = timedelta(minutes=15)
# Per worker. One Argon2 verification allocates 64 MiB.
MAX_CONCURRENT_LOGINS = 2
# Per worker. More threads only contend for the GIL. Receiving a body does not occupy one.
MAX_UPLOAD_THREADS = 8

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
DOWNLOAD_LINK_LIFETIME = timedelta(days=30)
