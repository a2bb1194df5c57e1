"""The school's progress at a glance, and as a workbook."""
