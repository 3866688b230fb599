from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from stackhand.schemas.authentication import Permission
from stackhand.services.authentication import authenticate_token
from stackhand.services.context import StaffContext

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_session(request: Request) -> AsyncIterator[Session]:
    async with request.app.state.session_limiter.open_session() as session:
        yield session


# The "function" scope releases the connection before a slow client has read the response.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_staff_context(session: DatabaseSession, credentials: Credentials) -> StaffContext:
    return authenticate_token(session, credentials.credentials if credentials else "")


def require_permission(*permissions: Permission) -> params.Depends:
    """Return a dependency on the context of a user who has at least one of `permissions`."""

    def get_permitted_context(session: DatabaseSession, credentials: Credentials) -> StaffContext:
        context = get_staff_context(session, credentials)
        context.check_permission(*permissions)
        return context

    return params.Depends(get_permitted_context)


async def get_client_address(request: Request) -> str:
    """Return the subject of rate limits: an IPv4 address, or the network of an IPv6 address."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]
SignedInContext = Annotated[StaffContext, Depends(get_staff_context)]
AnyPermissionContext = Annotated[StaffContext, require_permission(*Permission)]
CheckOutContext = Annotated[StaffContext, require_permission(Permission.CHECK_OUT)]
PullHoldsContext = Annotated[StaffContext, require_permission(Permission.PULL_HOLDS)]
