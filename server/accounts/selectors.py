from uuid import UUID

from accounts.models import DeviceSession, User


def get_user_locale(*, email: str, default: str) -> str:
    return User.objects.filter(email=email).values_list("locale", flat=True).first() or default


def is_session_active(*, session_id: UUID) -> bool:
    return DeviceSession.objects.filter(id=session_id).exists()
