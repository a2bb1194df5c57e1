"""Figures and the shapes of drawings."""

import re
from collections.abc import Mapping
from dataclasses import replace
from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load, validate

from bandstep.content.format.figures import (
    Box,
    Chart,
    ChartSeries,
    Drawing,
    Figure,
    FigureKind,
    Point,
    Process,
    Shape,
    ShapeFill,
    ShapeKind,
    Table,
)
from bandstep.content.parsing.fields import (
    MAX_TEXT_LENGTH,
    ProseField,
    SequenceField,
    ValueSchema,
    VariantField,
)
from bandstep.schemas import EnumField, TextField

BLANK_PATTERN = re.compile(r"\{([^{}]*)\}")
GRID_SIZE = 100


class CoordinateField(fields.Float):
    def __init__(self) -> None:
        super().__init__(required=True, validate=validate.Range(0, GRID_SIZE))


class ShapeFileSchema(Schema):
    kind = EnumField(ShapeKind, required=True)


class BoxShapeFileSchema(ShapeFileSchema):
    x = CoordinateField()
    y = CoordinateField()
    width = CoordinateField()
    height = CoordinateField()
    fill = EnumField(ShapeFill, load_default=ShapeFill.BUILDING)
    label = ProseField(load_default=None)

    @post_load
    def build_shape(self, data: dict[str, Any], **_kwargs: Any) -> Shape:
        box = Box(data["x"], data["y"], data["width"], data["height"], data["fill"])
        return Shape(data["kind"], data["label"], box=box)


class LabelShapeFileSchema(ShapeFileSchema):
    x = CoordinateField()
    y = CoordinateField()
    label = ProseField(required=True)

    @post_load
    def build_shape(self, data: dict[str, Any], **_kwargs: Any) -> Shape:
        return Shape(data["kind"], data["label"], center=Point(data["x"], data["y"]))


class LineShapeFileSchema(ShapeFileSchema):
    points = SequenceField(
        fields.Tuple((CoordinateField(), CoordinateField())), min_length=2, required=True
    )

    @post_load
    def build_shape(self, data: dict[str, Any], **_kwargs: Any) -> Shape:
        return Shape(data["kind"], points=tuple(Point(x, y) for x, y in data["points"]))


SHAPE_SCHEMAS = {
    ShapeKind.RECTANGLE: BoxShapeFileSchema(),
    ShapeKind.ELLIPSE: BoxShapeFileSchema(),
    ShapeKind.PATH: LineShapeFileSchema(),
    ShapeKind.LINE: LineShapeFileSchema(),
    ShapeKind.ARROW: LineShapeFileSchema(),
    ShapeKind.TEXT: LabelShapeFileSchema(),
    ShapeKind.MARKER: LabelShapeFileSchema(),
}


class FigureFileSchema(Schema):
    kind = EnumField(FigureKind, required=True)
    title = ProseField(required=True)


class ChartSeriesFileSchema(ValueSchema):
    value_class = ChartSeries

    name = ProseField(required=True)
    values = SequenceField(fields.Float(validate=validate.Range(min=0)), required=True)


class ChartFileSchema(FigureFileSchema):
    unit = ProseField(required=True)
    categories = SequenceField(ProseField(), max_length=6, required=True)
    series = SequenceField(fields.Nested(ChartSeriesFileSchema), max_length=4, required=True)

    @post_load
    def build_figure(self, data: dict[str, Any], **_kwargs: Any) -> Figure:
        chart = Chart(data["unit"], data["categories"], data["series"])
        if any(len(series.values) != len(chart.categories) for series in chart.series):
            raise ValidationError("Each series needs one value per category.", "series")
        return Figure(data["kind"], data["title"], chart=chart)


class TableFileSchema(FigureFileSchema):
    columns = SequenceField(TextField(max_length=MAX_TEXT_LENGTH), max_length=4, required=True)
    rows = SequenceField(SequenceField(TextField(max_length=MAX_TEXT_LENGTH)), required=True)

    @post_load
    def build_figure(self, data: dict[str, Any], **_kwargs: Any) -> Figure:
        table = Table(data["columns"], data["rows"])
        if any(len(row) != len(table.columns) for row in table.rows):
            raise ValidationError("Each row needs one cell per column.", "rows")
        return Figure(data["kind"], data["title"], table=table)


class ProcessFileSchema(FigureFileSchema):
    steps = SequenceField(ProseField(), min_length=2, required=True)
    is_cycle = fields.Boolean(load_default=False)

    @post_load
    def build_figure(self, data: dict[str, Any], **_kwargs: Any) -> Figure:
        return Figure(data["kind"], data["title"], process=Process(data["steps"], data["is_cycle"]))


class DrawingFileSchema(FigureFileSchema):
    description = ProseField(required=True)
    shapes = SequenceField(VariantField("kind", SHAPE_SCHEMAS), required=True)

    @post_load
    def build_figure(self, data: dict[str, Any], **_kwargs: Any) -> Figure:
        drawing = Drawing(data["description"], data["shapes"])
        return Figure(data["kind"], data["title"], drawing=drawing)


FIGURE_SCHEMAS = {
    FigureKind.BAR: ChartFileSchema(),
    FigureKind.LINE: ChartFileSchema(),
    FigureKind.PIE: ChartFileSchema(),
    FigureKind.TABLE: TableFileSchema(),
    FigureKind.PROCESS: ProcessFileSchema(),
    FigureKind.DRAWING: DrawingFileSchema(),
}


def number_blanks(figure: Figure, numbers_by_item_id: Mapping[str, int]) -> Figure:
    """Return figure with each `{<item id>}` replaced by `{<item number>}`."""

    def format_blank(match: re.Match[str]) -> str:
        if match[1] not in numbers_by_item_id:
            message = f"The blank {match[0]} names no item of this group."
            raise ValidationError({"figure": [message]})
        return f"{{{numbers_by_item_id[match[1]]}}}"

    def replace_blanks(texts: tuple[str, ...]) -> tuple[str, ...]:
        return tuple(BLANK_PATTERN.sub(format_blank, text) for text in texts)

    if figure.table:
        rows = tuple(replace_blanks(row) for row in figure.table.rows)
        return replace(figure, table=replace(figure.table, rows=rows))
    if figure.process:
        steps = replace_blanks(figure.process.steps)
        return replace(figure, process=replace(figure.process, steps=steps))
    return figure
