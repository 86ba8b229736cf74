"""The columns that an import reads, and their names in spreadsheets and other apps' exports."""

from enum import StrEnum, auto


class Column(StrEnum):
    NAME = auto()
    BRAND = auto()
    PURCHASE_DATE = auto()
    SOURCE_ID = auto()
    CATEGORY = auto()
    MODEL_NUMBER = auto()
    MODEL_NAME = auto()
    SERIAL_NUMBER = auto()
    PRICE = auto()
    CURRENCY = auto()
    STORE = auto()
    DESCRIPTION = auto()
    CONDITION = auto()
    NOTES = auto()
    FIX_PRIORITY = auto()
    WARRANTY_PROVIDER = auto()
    WARRANTY_COVERAGE = auto()
    WARRANTY_START = auto()
    WARRANTY_END = auto()
    WARRANTY_IS_LIFETIME = auto()
    WARRANTY_REMINDER = auto()
    WARRANTY_YEARS = auto()
    WARRANTY_DAYS = auto()
    WARRANTY_LENGTH = auto()


DATE_COLUMNS = (Column.PURCHASE_DATE, Column.WARRANTY_START, Column.WARRANTY_END)
WARRANTY_LENGTH_COLUMNS = (Column.WARRANTY_YEARS, Column.WARRANTY_LENGTH, Column.WARRANTY_DAYS)

# Names are in order of preference. Matching ignores case, spacing and punctuation.
_COLUMN_NAMES = {
    Column.NAME: (
        "item name, product name, asset name, HB.name, name, item, items, product, device, "
        "appliance, asset, equipment, title, item description, description"
    ),
    Column.BRAND: "brand, manufacturer, HB.manufacturer, make, maker",
    Column.PURCHASE_DATE: (
        "purchase date, HB.purchase_date, HB.purchase_time, purchased time, date purchased, "
        "date of purchase, date bought, purchased on, bought on, purchased, bought, "
        "date acquired, acquired, order date, date"
    ),
    Column.SOURCE_ID: "Fixfolio ID, HB.import_ref, import ref, asset tag, ID",
    Column.CATEGORY: "category, icon name, type, item type",
    # Early Homebox exports misspell it as "Mode Number".
    Column.MODEL_NUMBER: "model number, model no, HB.model_number, mode number",
    Column.MODEL_NAME: "model, model name, make and model, make/model",
    Column.SERIAL_NUMBER: "serial number, HB.serial_number, serial no, serial, S/N, IMEI",
    Column.PRICE: (
        "purchase price, HB.purchase_price, purchased price, purchase cost, price paid, "
        "amount paid, original price, original cost, price, cost, unit price, price GBP, "
        "price EUR, price USD, price in GBP, price in EUR, price in USD, cost GBP, cost EUR, "
        "cost USD, paid, amount"
    ),
    Column.CURRENCY: "currency, purchase price currency, currency code",
    Column.STORE: (
        "store, shop, retailer, vendor, supplier, seller, HB.purchase_from, purchase from, "
        "purchased from, bought from, where bought, where purchased, place of purchase"
    ),
    Column.DESCRIPTION: "description, HB.description, item description, details",
    Column.CONDITION: "condition notes, condition",
    Column.NOTES: "notes, HB.notes, asset notes, note, comments, comment",
    Column.FIX_PRIORITY: "fix priority",
    Column.WARRANTY_PROVIDER: "warranty provider",
    Column.WARRANTY_COVERAGE: "warranty coverage, HB.warranty_details, warranty details, coverage",
    Column.WARRANTY_START: "warranty start, warranty start date, warranty from",
    Column.WARRANTY_END: (
        "warranty end, warranty end date, warranty ends, warranty expires, HB.warranty_expires, "
        "warranty expiry, warranty expiry date, warranty expiration, warranty expiration date, "
        "warranty until, guarantee ends, guarantee expires, guarantee until, expiration date, "
        "guarantee expiry, expires"
    ),
    Column.WARRANTY_IS_LIFETIME: "lifetime warranty, HB.lifetime_warranty, is lifetime",
    Column.WARRANTY_REMINDER: "warranty reminder",
    Column.WARRANTY_YEARS: "warranty years, warranty yrs, warranty duration years, guarantee years",
    Column.WARRANTY_DAYS: "warranty days, warranty duration days",
    Column.WARRANTY_LENGTH: (
        "warranty months, warranty duration months, warranty length, warranty period, "
        "warranty duration, guarantee months, warranty, guarantee"
    ),
}

COLUMN_ALIASES = {column: names.split(", ") for column, names in _COLUMN_NAMES.items()}
