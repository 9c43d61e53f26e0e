import secrets
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import SignInCode, User
from common.attempts import AttemptLimit, consume_attempt, refund_attempt, reset_attempts
from common.errors import ApiError
from common.mail import send_templated_mail

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
# An expired code is kept this long, so that its user gets code_expired instead of wrong_code.
EXPIRED_CODE_RETENTION = timedelta(days=1)

CODES_PER_EMAIL = AttemptLimit(scope="codes_per_email", max_count=5, window=timedelta(hours=1))
CODES_PER_CLIENT = AttemptLimit(scope="codes_per_client", max_count=200, window=timedelta(hours=1))
ATTEMPTS_PER_CODE = AttemptLimit(scope="attempts_per_code", max_count=5, window=CODE_LIFETIME)


def send_code(*, email: str, locale: str, client_address: str) -> None:
    """Replace the address's code. Mail is sent in the request, so sign-in needs no worker."""
    consume_attempt(CODES_PER_CLIENT, client_address)
    consume_attempt(CODES_PER_EMAIL, email)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    expires_at = timezone.now() + CODE_LIFETIME
    SignInCode.objects.update_or_create(
        email_hash=_hash_email(email),
        defaults={"code_hash": _hash_code(email, code), "expires_at": expires_at},
    )
    try:
        send_templated_mail(
            template_prefix="accounts/code_mail",
            recipient=email,
            locale=locale,
            context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
        )
    except (OSError, ApiError):
        delete_code(email=email)
        refund_attempt(CODES_PER_EMAIL, email)
        raise
    reset_attempts(ATTEMPTS_PER_CODE, email)


def verify_code(*, email: str, code: str, locale: str) -> User:
    """Consume the code and return its user, who is created with `locale` if new."""
    consume_attempt(ATTEMPTS_PER_CODE, email)
    matching_codes = SignInCode.objects.filter(
        email_hash=_hash_email(email), code_hash=_hash_code(email, code)
    )
    deleted_count, _ = matching_codes.filter(expires_at__gt=timezone.now()).delete()
    if deleted_count == 0:
        if matching_codes.exists():
            raise ApiError("code_expired", f"code is older than {CODE_LIFETIME_MINUTES} minutes")
        raise ApiError("wrong_code", "code is not the latest unused code for email")
    user, _ = User.objects.get_or_create(
        email=email, defaults={"locale": locale, "password": make_password(None)}
    )
    return user


def delete_code(*, email: str) -> None:
    SignInCode.objects.filter(email_hash=_hash_email(email)).delete()


def delete_expired_codes() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now() - EXPIRED_CODE_RETENTION).delete()


def _hash_email(email: str) -> str:
    return salted_hmac("sign_in_email", email, algorithm="sha256").hexdigest()


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()
