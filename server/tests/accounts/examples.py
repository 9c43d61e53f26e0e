from django.core import mail

from accounts.services.codes import CODE_LENGTH, send_code
from accounts.services.passwords import set_password
from tests.clients import create_tokens
from tests.routes import ExampleRequest

PASSWORD = "ridge cap 42"


def build_code_sign_in(membership):
    email = membership.user.email
    send_code(email=email, locale="en", client_address="127.0.0.1")
    code = mail.outbox[-1].subject[:CODE_LENGTH]
    return ExampleRequest("/auth/verify", {"email": email, "code": code})


def build_password_sign_in(membership):
    set_password(user=membership.user, password=PASSWORD)
    return ExampleRequest("/auth/password", {"email": membership.user.email, "password": PASSWORD})


def build_token_body(membership):
    return {"refreshToken": create_tokens(membership.user).refresh_token}


EXAMPLES = {
    "sendCode": lambda membership: ExampleRequest("/auth/code", {"email": membership.user.email}),
    "verifyCode": build_code_sign_in,
    "signInWithPassword": build_password_sign_in,
    "refreshTokens": lambda membership: ExampleRequest(
        "/auth/refresh", build_token_body(membership)
    ),
    "signOut": lambda membership: ExampleRequest("/auth/sign-out", build_token_body(membership)),
    "setPassword": lambda membership: ExampleRequest("/me/password", {"password": PASSWORD}),
}
