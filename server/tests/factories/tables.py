import csv
import io

from openpyxl import Workbook


def build_csv(rows):
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


def build_xlsx(number_formats=None, **rows_by_sheet):
    """Build a workbook. `number_formats` maps a cell reference to its format, in every sheet."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
        for reference, number_format in (number_formats or {}).items():
            sheet[reference].number_format = number_format
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
