"""Every feature's routers. Requests are matched in this order, so the app's reads come first."""

from fastapi import APIRouter, Depends
from starlette.requests import HTTPConnection

import balcao.applications.router
import balcao.applications.staff_router
import balcao.appointments.router
import balcao.appointments.staff_router
import balcao.audit.staff_router
import balcao.auth.router
import balcao.benefits.router
import balcao.benefits.staff_router
import balcao.cards.router
import balcao.categories.router
import balcao.categories.staff_router
import balcao.clinic.catalog_router
import balcao.clinic.router
import balcao.clinic.schedule_router
import balcao.content_files.staff_router
import balcao.declarations.router
import balcao.declarations.staff_router
import balcao.declarations.type_router
import balcao.declarations.web_router
import balcao.dependents.router
import balcao.dependents.staff_router
import balcao.employers.staff_router
import balcao.fees.router
import balcao.fees.staff_router
import balcao.health.router
import balcao.imports.staff_router
import balcao.jobs.staff_router
import balcao.leaders.staff_router
import balcao.live.router
import balcao.locations.router
import balcao.locations.staff_router
import balcao.media.router
import balcao.member_spreadsheets.staff_router
import balcao.members.front_desk_router
import balcao.members.staff_router
import balcao.news.router
import balcao.news.staff_router
import balcao.notifications.device_router
import balcao.notifications.router
import balcao.notifications.staff_router
import balcao.pages.router
import balcao.pages.staff_router
import balcao.partners.staff_router
import balcao.partners.web_router
import balcao.payments.staff_router
import balcao.postal_codes.router
import balcao.privacy.router
import balcao.privacy.staff_router
import balcao.privacy.web_router
import balcao.profile.router
import balcao.rich_text.staff_router
import balcao.slips.router
import balcao.slips.staff_router
import balcao.staff.accounts_router
import balcao.staff.auth_router
import balcao.tour.router
import balcao.tour.staff_router
import balcao.treasury.staff_router
import balcao.union.router
import balcao.union.staff_router
from balcao.core import errors
from balcao.core.dependencies import get_app_runtime
from balcao.staff.dependencies import refuse_cross_site_write
from balcao.union.service import apply_union_zone

APP_ROUTERS = [
    balcao.notifications.device_router.router,
    balcao.cards.router.router,
    balcao.fees.router.router,
    balcao.clinic.router.router,
    balcao.appointments.router.router,
    balcao.declarations.router.router,
    balcao.notifications.router.router,
    balcao.union.router.router,
    balcao.news.router.router,
    balcao.benefits.router.router,
    balcao.categories.router.router,
    balcao.locations.router.router,
    balcao.tour.router.router,
    balcao.pages.router.router,
    balcao.auth.router.router,
    balcao.profile.router.router,
    balcao.dependents.router.router,
    balcao.applications.router.router,
    balcao.privacy.router.router,
    balcao.postal_codes.router.router,
    balcao.slips.router.router,
]

STAFF_ROUTERS = [
    balcao.staff.auth_router.router,
    balcao.members.staff_router.router,
    balcao.members.front_desk_router.router,
    balcao.employers.staff_router.router,
    balcao.dependents.staff_router.router,
    balcao.applications.staff_router.router,
    balcao.privacy.staff_router.router,
    balcao.partners.staff_router.router,
    balcao.staff.accounts_router.router,
    balcao.audit.staff_router.router,
    balcao.union.staff_router.router,
    balcao.jobs.staff_router.router,
    balcao.imports.staff_router.router,
    balcao.member_spreadsheets.staff_router.router,
    balcao.appointments.staff_router.router,
    balcao.clinic.catalog_router.router,
    balcao.clinic.schedule_router.router,
    balcao.notifications.staff_router.router,
    balcao.declarations.staff_router.router,
    balcao.declarations.type_router.router,
    balcao.news.staff_router.router,
    balcao.benefits.staff_router.router,
    balcao.categories.staff_router.router,
    balcao.locations.staff_router.router,
    balcao.tour.staff_router.router,
    balcao.pages.staff_router.router,
    balcao.leaders.staff_router.router,
    balcao.content_files.staff_router.router,
    balcao.rich_text.staff_router.router,
    balcao.fees.staff_router.router,
    balcao.slips.staff_router.router,
    balcao.payments.staff_router.router,
    balcao.treasury.staff_router.router,
]

WEB_ROUTERS = [
    balcao.privacy.web_router.router,
    balcao.declarations.web_router.router,
    balcao.partners.web_router.router,
]

# These need neither the union's time zone nor, on their hot paths, the database.
STANDALONE_ROUTERS = [
    balcao.health.router.router,
    balcao.media.router.router,
    balcao.live.router.router,
]

COMMON_ERRORS = (errors.ValidationFailedError, errors.ServiceUnavailableError)
STAFF_ERRORS = (*COMMON_ERRORS, errors.UnauthenticatedError, errors.ForbiddenError)


async def apply_request_zone(connection: HTTPConnection) -> None:
    await apply_union_zone(get_app_runtime(connection))


def include_routers(root: APIRouter) -> None:
    zone = Depends(apply_request_zone)
    for router in APP_ROUTERS:
        root.include_router(
            router, dependencies=[zone], responses=errors.declare_errors(*COMMON_ERRORS)
        )
    for router in STANDALONE_ROUTERS:
        root.include_router(router)
    for router in STAFF_ROUTERS:
        root.include_router(
            router,
            prefix="/staff",
            dependencies=[Depends(refuse_cross_site_write), zone],
            responses=errors.declare_errors(*STAFF_ERRORS),
        )
    for router in WEB_ROUTERS:
        root.include_router(
            router,
            prefix="/web",
            dependencies=[zone],
            responses=errors.declare_errors(*COMMON_ERRORS),
        )
