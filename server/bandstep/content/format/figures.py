"""Charts, tables, processes and drawings."""

from dataclasses import dataclass
from enum import StrEnum, auto


class FigureKind(StrEnum):
    BAR = auto()
    LINE = auto()
    PIE = auto()
    TABLE = auto()
    PROCESS = auto()
    DRAWING = auto()


class ShapeKind(StrEnum):
    RECTANGLE = auto()
    ELLIPSE = auto()
    PATH = auto()
    LINE = auto()
    ARROW = auto()
    TEXT = auto()
    MARKER = auto()


class ShapeFill(StrEnum):
    BUILDING = auto()
    WATER = auto()
    GRASS = auto()
    NONE = auto()


@dataclass(frozen=True)
class ChartSeries:
    name: str
    values: tuple[float, ...]


@dataclass(frozen=True)
class Chart:
    unit: str
    categories: tuple[str, ...]
    series: tuple[ChartSeries, ...]


@dataclass(frozen=True)
class Table:
    """`{3}` in a cell is the blank of the item whose number is 3."""

    columns: tuple[str, ...]
    rows: tuple[tuple[str, ...], ...]


@dataclass(frozen=True)
class Process:
    """`{3}` in a step is the blank of the item whose number is 3."""

    steps: tuple[str, ...]
    is_cycle: bool


@dataclass(frozen=True)
class Point:
    x: float
    y: float


@dataclass(frozen=True)
class Box:
    x: float
    y: float
    width: float
    height: float
    fill: ShapeFill


@dataclass(frozen=True)
class Shape:
    """A rectangle or ellipse has a box, a text or marker has a center, and the rest have points."""

    kind: ShapeKind
    label: str | None = None
    box: Box | None = None
    center: Point | None = None
    points: tuple[Point, ...] = ()


@dataclass(frozen=True)
class Drawing:
    description: str
    shapes: tuple[Shape, ...]


@dataclass(frozen=True)
class Figure:
    """Exactly one of chart, table, process and drawing is set."""

    kind: FigureKind
    title: str
    chart: Chart | None = None
    table: Table | None = None
    process: Process | None = None
    drawing: Drawing | None = None
