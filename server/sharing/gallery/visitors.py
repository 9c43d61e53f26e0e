import re

from django.http import HttpRequest

# "Cubot" is a phone brand. The WhatsApp and Viber previewers put their name first.
LINK_PREVIEW_USER_AGENT = re.compile(
    r"(?<!cu)bot\b|crawler|spider|preview|facebookexternalhit|embedly|iframely|googlemessages"
    r"|google-pagerenderer|ms-office|^whatsapp|^viber",
    re.IGNORECASE,
)


def is_human_request(request: HttpRequest) -> bool:
    """Return False for HEAD requests and link-preview bots."""
    user_agent = request.headers.get("User-Agent", "")
    return request.method == "GET" and not LINK_PREVIEW_USER_AGENT.search(user_agent)
