"""Validates a query string with one Pydantic call, for a route whose speed matters.

FastAPI inspects the annotation of each declared query parameter on every request.
"""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_query_parameters(model: type[ModelT], request: Request) -> ModelT:
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        details = [{**detail, "loc": ("query", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


def describe_query_parameters(model: type[BaseModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route whose query parameters are the fields of `model`."""
    schema = model.model_json_schema(ref_template=REF_TEMPLATE)
    return {
        "parameters": [
            {"name": name, "in": "query", "required": name in schema["required"], "schema": field}
            for name, field in schema["properties"].items()
        ]
    }
