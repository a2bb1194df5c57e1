from marshmallow import fields

from bandstep.content.format.figures import FigureKind, ShapeFill, ShapeKind
from bandstep.schemas import ApiSchema, EnumField

_BLANK_METADATA = {"description": "`{3}` is the blank of the item whose number is 3."}


class ChartSeriesSchema(ApiSchema):
    name = fields.String(required=True)
    values = fields.List(fields.Float(), required=True)


class ChartSchema(ApiSchema):
    unit = fields.String(required=True)
    categories = fields.List(fields.String(), required=True)
    series = fields.Nested(ChartSeriesSchema, many=True, required=True)


class FigureTableSchema(ApiSchema):
    columns = fields.List(fields.String(), required=True)
    rows = fields.List(fields.List(fields.String()), required=True, metadata=_BLANK_METADATA)


class FigureProcessSchema(ApiSchema):
    steps = fields.List(fields.String(), required=True, metadata=_BLANK_METADATA)
    is_cycle = fields.Boolean(required=True)


class ShapePointSchema(ApiSchema):
    x = fields.Float(required=True)
    y = fields.Float(required=True)


class ShapeBoxSchema(ShapePointSchema):
    width = fields.Float(required=True)
    height = fields.Float(required=True)
    fill = EnumField(ShapeFill, required=True)


class ShapeSchema(ApiSchema):
    """A rectangle or ellipse has a box, a text or marker has a center, and the rest have points."""

    kind = EnumField(ShapeKind, required=True)
    label = fields.String(required=True, allow_none=True)
    box = fields.Nested(ShapeBoxSchema, required=True, allow_none=True)
    center = fields.Nested(ShapePointSchema, required=True, allow_none=True)
    points = fields.Nested(ShapePointSchema, many=True, required=True)


class DrawingSchema(ApiSchema):
    description = fields.String(required=True)
    shapes = fields.Nested(ShapeSchema, many=True, required=True)


class FigureSchema(ApiSchema):
    """Exactly one of chart, table, process and drawing is not null."""

    kind = EnumField(FigureKind, required=True)
    title = fields.String(required=True)
    chart = fields.Nested(ChartSchema, required=True, allow_none=True)
    table = fields.Nested(FigureTableSchema, required=True, allow_none=True)
    process = fields.Nested(FigureProcessSchema, required=True, allow_none=True)
    drawing = fields.Nested(DrawingSchema, required=True, allow_none=True)
