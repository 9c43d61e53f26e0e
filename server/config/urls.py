from django.urls import include, path

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"

urlpatterns = [
    path("", include("common.urls")),
    path("", include("accounts.urls")),
    path("", include("teams.urls")),
    path("", include("projects.urls")),
    path("", include("captures.urls")),
    path("", include("captions.urls")),
    path("", include("tags.urls")),
    path("", include("checklists.urls")),
    path("", include("attachments.urls")),
    path("", include("library.urls")),
    path("", include("reports.urls")),
    path("", include("exports.urls")),
    path("", include("sharing.urls")),
    path("", include("sync.urls")),
    path("", include("workflows.urls")),
]
