"""Imports every model, so that `Base.metadata` describes the whole schema."""

from hirfa.auth.models import AuthSession, FailedSignIn, SignInCode
from hirfa.database import Base
from hirfa.jobs.models import Job
from hirfa.materials.models import MaterialRequest
from hirfa.media.models import Media
from hirfa.notifications.models import Notification
from hirfa.pros.models import ProProfile, WorkPhoto
from hirfa.quotes.models import Quote
from hirfa.replies.models import ShopReply
from hirfa.reviews.models import Review
from hirfa.users.models import ShopProfile, User

__all__ = [
    "AuthSession",
    "Base",
    "FailedSignIn",
    "Job",
    "MaterialRequest",
    "Media",
    "Notification",
    "ProProfile",
    "Quote",
    "Review",
    "ShopProfile",
    "ShopReply",
    "SignInCode",
    "User",
    "WorkPhoto",
]
