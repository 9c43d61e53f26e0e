from datetime import timedelta

from django.contrib.auth import authenticate

from accounts.models import User
from common.attempts import AttemptLimit, consume_attempt, refund_attempt, reset_attempts
from common.errors import ApiError

WINDOW = timedelta(minutes=15)
FAILURES_PER_EMAIL = AttemptLimit(scope="passwords_per_email", max_count=10, window=WINDOW)
FAILURES_PER_CLIENT = AttemptLimit(scope="passwords_per_client", max_count=200, window=WINDOW)


def verify_password(*, email: str, password: str, client_address: str) -> User:
    consume_attempt(FAILURES_PER_CLIENT, client_address)
    consume_attempt(FAILURES_PER_EMAIL, email)
    user = authenticate(email=email, password=password)
    if user is None:
        raise ApiError("wrong_password", "email and password match no account")
    refund_attempt(FAILURES_PER_CLIENT, client_address)
    refund_attempt(FAILURES_PER_EMAIL, email)
    return user


def set_password(*, user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    reset_attempts(FAILURES_PER_EMAIL, user.email)
