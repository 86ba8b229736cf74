from enum import StrEnum

from fixfolio.core.schemas import Category


class RepairCategory(StrEnum):
    """The item categories that the directory covers."""

    PHONE = Category.PHONE.value
    COMPUTER = Category.COMPUTER.value
    BIKE = Category.BIKE.value
    FASHION_LEATHER = Category.FASHION_LEATHER.value
    GAME_CONSOLE = Category.GAME_CONSOLE.value
