from django.urls import path

from checklists.views.checklists import ChecklistDetailView, ChecklistListView
from checklists.views.items import ItemDetailView, ItemListView, ItemRestoreView
from checklists.views.templates import TemplateDetailView, TemplateListView

urlpatterns = [
    path("checklist-templates", TemplateListView.as_view()),
    path("checklist-templates/<uuid:template_id>", TemplateDetailView.as_view()),
    path("checklists", ChecklistListView.as_view()),
    path("checklists/<uuid:checklist_id>", ChecklistDetailView.as_view()),
    path("checklists/<uuid:checklist_id>/items", ItemListView.as_view()),
    path("checklists/<uuid:checklist_id>/items/<uuid:item_id>", ItemDetailView.as_view()),
    path("checklists/<uuid:checklist_id>/items/<uuid:item_id>/restore", ItemRestoreView.as_view()),
]
