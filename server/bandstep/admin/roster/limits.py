"""The sizes past which a roster file is refused."""

MEGABYTE = 1024 * 1024

MAX_FILE_BYTES = 5 * MEGABYTE
MAX_UNPACKED_BYTES = 50 * MEGABYTE
MAX_ACCOUNT_COUNT = 5_000

# These count blank rows and cells too, of which a small workbook can describe billions.
MAX_SCANNED_ROW_COUNT = 50_000
MAX_SCANNED_CELL_COUNT = 1_000_000

# The header must be among a sheet's first rows that are not blank.
MAX_TITLE_ROW_COUNT = 50
