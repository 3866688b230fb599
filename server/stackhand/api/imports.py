from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated, BinaryIO
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Request
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from stackhand.api.dependencies import require_permission
from stackhand.errors import InvalidRequestError
from stackhand.schemas.authentication import Permission
from stackhand.schemas.imports import ImportJob, ImportOptions
from stackhand.services import imports
from stackhand.services.context import StaffContext

router = APIRouter(tags=["imports"])

ImportContext = Annotated[StaffContext, require_permission(Permission.IMPORT_CATALOG)]

_UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
_UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _UPLOAD_SCHEMA}}}


async def receive_upload(request: Request, context: ImportContext) -> AsyncIterator[BinaryIO]:
    """Yield the form's file. An `UploadFile` parameter would be read before authentication."""
    # A slow upload must not hold a database connection.
    await run_in_threadpool(context.session.commit)
    try:
        async with request.form(max_files=1) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile) or len(form) > 1:
                raise InvalidRequestError(
                    "the form must have only a file named 'file'; options are query parameters"
                )
            yield upload.file
    except ClientDisconnect as error:
        raise InvalidRequestError("the client disconnected during the upload") from error


@router.post(
    "/imports", status_code=HTTPStatus.ACCEPTED, openapi_extra={"requestBody": _UPLOAD_BODY}
)
def create_import(
    context: ImportContext,
    options: Annotated[ImportOptions, Query()],
    file: Annotated[BinaryIO, Depends(receive_upload)],
) -> ImportJob:
    """Upload an items or patrons file, which the worker then imports."""
    return imports.create_import_job(context.session, context.institution.id, file, options)


@router.get("/imports/{id}")
def get_import(context: ImportContext, import_id: Annotated[UUID, Path(alias="id")]) -> ImportJob:
    return imports.get_import_job(context.session, context.institution.id, import_id)
