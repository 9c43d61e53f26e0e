from django.urls import path

from sync.consumers import ChangeSignalConsumer

websocket_urlpatterns = [path("socket", ChangeSignalConsumer.as_asgi())]
