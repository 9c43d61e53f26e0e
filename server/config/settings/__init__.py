"""Settings come from the environment. docs/deployment.md lists the variables."""

from config.settings.api import *
from config.settings.application import *
from config.settings.backends import *
from config.settings.logs import *
from config.settings.security import *
