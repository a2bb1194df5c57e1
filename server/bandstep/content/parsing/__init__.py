"""marshmallow schemas that turn content documents into the values of the format package.

They also parse stored versions, so they must keep accepting every document that was ever loaded.
A new editorial rule belongs in the checks package.
"""
