import gc
import os
import warnings
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# WhiteNoise serves static files synchronously. They are small enough to be buffered.
warnings.filterwarnings("ignore", message="StreamingHttpResponse must consume synchronous")

django.setup(set_prefix=False)

# These modules import models, which requires the app registry that the call above loads.
from common.admission import QueueingAsgiHandler  # noqa: E402
from common.body_limit import BodyLimitMiddleware  # noqa: E402
from sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(QueueingAsgiHandler()),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)

# A full garbage collection would otherwise stall a request while it visits every loaded module.
import_module(settings.ROOT_URLCONF)
gc.freeze()
