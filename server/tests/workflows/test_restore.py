from tests.exports.factories import ReadyExportJobFactory
from tests.sharing.factories import ShareLinkFactory
from tests.teams.factories import InviteFactory
from workflows.restore import finish_backup_restore


def test_restored_gallery_link_returns_410(client):
    link = ShareLinkFactory()

    finish_backup_restore()

    assert client.get(f"/g/{link.slug}").status_code == 410


def test_restored_export_link_returns_410(client):
    export = ReadyExportJobFactory()

    finish_backup_restore()

    assert client.get(export.url).status_code == 410


def test_restored_invite_is_revoked():
    invite = InviteFactory()

    finish_backup_restore()

    invite.refresh_from_db()
    assert invite.revoked
