from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from teams.models import InviteState
from teams.selectors import get_invite_by_token


@require_safe
@never_cache
def render_join_page(request: HttpRequest, token: str) -> HttpResponse:
    """Explain a join link in a browser. Only the app accepts the invite."""
    try:
        invite = get_invite_by_token(token=token)
    except Http404:
        return render(request, "teams/join_unavailable.html", status=404)
    if invite.state != InviteState.OPEN:
        return render(
            request,
            "teams/join_unavailable.html",
            {"state": invite.state, "app_url": f"{settings.APP_URL_SCHEME}://"},
            status=410,
        )
    context = {
        "invite": invite,
        "team_name": invite.team.name,
        "app_url": f"{settings.APP_URL_SCHEME}://join/{invite.token}",
    }
    return render(request, "teams/join.html", context)
