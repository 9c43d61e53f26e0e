import re
from typing import Any

from django.contrib.auth.password_validation import validate_password
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from changes.epoch import get_epoch
from common.fields import CleanTextField, NormalizedEmailField
from common.models import Locale

MAX_PASSWORD_LENGTH = 256


class AccountMembershipSerializer(serializers.Serializer):
    team_id = serializers.UUIDField()
    team_name = serializers.CharField(source="team.name")
    role = serializers.CharField()


class AccountSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    display_name = serializers.CharField()
    locale = serializers.ChoiceField(Locale.choices)
    has_password = serializers.BooleanField(source="has_usable_password")
    memberships = serializers.SerializerMethodField()
    epoch = serializers.SerializerMethodField()

    @extend_schema_field(AccountMembershipSerializer(many=True))
    def get_memberships(self, user: User) -> Any:
        memberships = user.memberships.select_related("team").order_by("joined_at")
        return AccountMembershipSerializer(memberships, many=True).data

    def get_epoch(self, user: User) -> str:
        return get_epoch()


class AccountUpdateSerializer(serializers.Serializer):
    display_name = CleanTextField(max_length=MAX_DISPLAY_NAME_LENGTH)
    locale = serializers.ChoiceField(Locale.choices)


class AccountDeletionQuerySerializer(serializers.Serializer):
    delete_teams = serializers.BooleanField(
        default=False, help_text="Confirms deleting the teams that have no other member"
    )


class SendCodeSerializer(serializers.Serializer):
    email = NormalizedEmailField()
    locale = serializers.ChoiceField(Locale.choices, required=False)


class VerifyCodeSerializer(SendCodeSerializer):
    code = CleanTextField(max_length=32)

    def validate_code(self, code: str) -> str:
        return re.sub(r"[\s-]", "", code)


class PasswordSignInSerializer(serializers.Serializer):
    email = NormalizedEmailField()
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class SetPasswordSerializer(serializers.Serializer):
    password = serializers.CharField(
        max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, validators=[validate_password]
    )


class RefreshTokenSerializer(serializers.Serializer):
    refresh_token = serializers.CharField()


class TokenPairSerializer(RefreshTokenSerializer):
    access_token = serializers.CharField()


class SignInSerializer(TokenPairSerializer):
    user = AccountSerializer()
