"""The operator's `flask` commands."""

from datetime import UTC, datetime

import click
from flask.cli import with_appcontext
from sqlalchemy.exc import DBAPIError

from paytide_server import clock
from paytide_server.services.idle_groups import IdleGroup, delete_idle_group, list_idle_groups

DAY_MILLISECONDS = 24 * 60 * 60 * 1000
MAX_DAY_COUNT = 36_500


@click.command('idle-groups')
@click.option(
    '--days',
    'day_count',
    type=click.IntRange(1, MAX_DAY_COUNT),
    required=True,
    help='Select the groups that have been idle for longer than this.',
)
@click.option('--delete', 'should_delete', is_flag=True, help='Delete the listed groups.')
@click.option('--yes', 'is_confirmed', is_flag=True, help='Delete without confirmation.')
@with_appcontext
def manage_idle_groups(day_count: int, should_delete: bool, is_confirmed: bool) -> None:
    """List or delete idle groups.

    A group is idle while no device registers, syncs or disconnects.
    """
    cutoff_time = clock.get_current_time() - day_count * DAY_MILLISECONDS
    try:
        groups = list_idle_groups(cutoff_time)
    except DBAPIError as error:
        raise click.ClickException(
            f'The database at DATABASE_URL is unreachable or not migrated: {error.orig}'
        ) from None
    for group in groups:
        click.echo(_format_group(group))
    click.echo(f'Idle groups: {len(groups)}')
    if groups and should_delete:
        if not is_confirmed:
            click.confirm('Delete them, with their devices and records?', abort=True)
        deleted_count = sum(delete_idle_group(group.id, cutoff_time) for group in groups)
        click.echo(f'Deleted groups: {deleted_count}')


def _format_group(group: IdleGroup) -> str:
    activity_date = datetime.fromtimestamp(group.last_activity_at / 1000, UTC).date()
    return (
        f'{group.id} last_activity={activity_date} '
        f'records={group.record_count} bytes={group.byte_count}'
    )
