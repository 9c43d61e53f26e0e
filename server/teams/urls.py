from django.urls import path

from teams.views import invites, join_page, logo, members, teams

urlpatterns = [
    path("teams", teams.TeamListView.as_view()),
    path("team", teams.TeamDetailView.as_view()),
    path("team/logo", logo.TeamLogoView.as_view()),
    path("members", members.MemberListView.as_view()),
    path("members/<uuid:user_id>", members.MemberDetailView.as_view()),
    path("me/unsent-captures", members.UnsentCapturesView.as_view()),
    path("invites", invites.InviteListView.as_view()),
    path("invites/preview", invites.InvitePreviewView.as_view()),
    path("invites/accept", invites.InviteAcceptView.as_view()),
    path("invites/<uuid:invite_id>/resend", invites.InviteResendView.as_view()),
    path("invites/<uuid:invite_id>/revoke", invites.InviteRevokeView.as_view()),
    path("join/<slug:token>", join_page.render_join_page),
]
