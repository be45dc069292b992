"""Repeats the import weekly."""

from apscheduler.schedulers.blocking import BlockingScheduler

from sidelight.config import Settings
from sidelight.gazetteer.importer import import_from_portal


def create_scheduler(settings: Settings) -> BlockingScheduler:
    """The scheduler logs a failed import and keeps running."""
    scheduler = BlockingScheduler(timezone="America/New_York")
    scheduler.add_job(
        import_from_portal,
        "cron",
        args=(settings,),
        day_of_week="tue",
        hour=3,
        # Run late rather than skip a week.
        misfire_grace_time=None,
    )
    return scheduler
