from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import CleanTextField, NormalizedEmailField
from teams import models
from teams.models import Invite, InviteKind, Membership, Role
from teams.selectors import sum_unsent_captures

MAX_UNSENT_PROJECT_COUNT = 1000
MAX_UNSENT_CAPTURE_COUNT = 1_000_000
INVITE_ROLES = [Role.MEMBER.value, Role.VIEWER.value]


class TeamSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    name = serializers.CharField()
    owner_id = serializers.UUIDField(allow_null=True)
    logo_id = serializers.UUIDField(allow_null=True)
    phone = serializers.CharField()
    licence_number = serializers.CharField()


class TeamCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False)
    name = CleanTextField(max_length=models.MAX_TEAM_NAME_LENGTH)


class TeamUpdateSerializer(serializers.Serializer):
    name = CleanTextField(max_length=models.MAX_TEAM_NAME_LENGTH)
    phone = CleanTextField(max_length=models.MAX_PHONE_LENGTH, allow_blank=True)
    licence_number = CleanTextField(max_length=models.MAX_LICENCE_NUMBER_LENGTH, allow_blank=True)


class UnsentCaptureCountSerializer(serializers.Serializer):
    project_id = serializers.UUIDField()
    count = serializers.IntegerField(min_value=0, max_value=MAX_UNSENT_CAPTURE_COUNT)
    since = serializers.DateTimeField()


class UnsentCapturesSerializer(serializers.Serializer):
    device_id = serializers.CharField(max_length=models.MAX_DEVICE_ID_LENGTH)
    projects = serializers.ListField(
        child=UnsentCaptureCountSerializer(), max_length=MAX_UNSENT_PROJECT_COUNT
    )

    def validate_projects(self, projects: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({project["project_id"] for project in projects}) != len(projects):
            raise serializers.ValidationError("Each projectId may appear once", code="duplicate")
        return projects


class MembershipSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="entity_id")
    version = serializers.IntegerField()
    user_id = serializers.UUIDField()
    team_id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.public_name")
    email = serializers.EmailField(source="user.email")
    role = serializers.ChoiceField(Role.choices)
    joined_at = serializers.DateTimeField()
    unsent_captures = serializers.SerializerMethodField()

    @extend_schema_field(UnsentCaptureCountSerializer(many=True))
    def get_unsent_captures(self, membership: Membership) -> Any:
        totals = sum_unsent_captures(membership=membership)
        return UnsentCaptureCountSerializer(totals, many=True).data


class AcceptedInviteSerializer(MembershipSerializer):
    team_name = serializers.CharField(source="team.name")


class MemberUpdateSerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.choices)


class InviteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(InviteKind.choices)
    role = serializers.ChoiceField(INVITE_ROLES)
    email = serializers.SerializerMethodField()
    token = serializers.CharField()
    url = serializers.URLField()
    expires_at = serializers.DateTimeField()
    revoked = serializers.BooleanField()
    used_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()

    def get_email(self, invite: Invite) -> str | None:
        return invite.email or None


class InviteCreateSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(InviteKind.choices)
    role = serializers.ChoiceField(INVITE_ROLES)
    email = NormalizedEmailField(required=False, allow_null=True)

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        if fields["kind"] == InviteKind.EMAIL and not fields.get("email"):
            raise serializers.ValidationError({"email": "Required for kind email"}, code="required")
        return fields


class InviteTokenSerializer(serializers.Serializer):
    token = CleanTextField(max_length=128)


class InvitePreviewSerializer(serializers.Serializer):
    team_name = serializers.CharField(source="team.name")
    role = serializers.ChoiceField(INVITE_ROLES)
    inviter_name = serializers.CharField(source="created_by.public_name", allow_null=True)
