"""Rounding in exact arithmetic, because round() and floats both round some halves down."""

import math
from fractions import Fraction


def round_half_up(value: Fraction | int) -> int:
    return math.floor(value + Fraction(1, 2))
