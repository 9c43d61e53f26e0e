from tests.routes import ExampleRequest

EXAMPLES = {
    "updateMe": lambda actor: ExampleRequest("/me", {"displayName": "Ana Ruiz"}),
}
