from http import HTTPStatus

from bandstep.errors import ApiError


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        message = "schoolCode, username or password is wrong."
        super().__init__(HTTPStatus.UNAUTHORIZED, "invalid_credentials", message)


class SessionExpiredError(ApiError):
    def __init__(self) -> None:
        message = "The token is missing, invalid, expired or revoked."
        super().__init__(HTTPStatus.UNAUTHORIZED, "session_expired", message)


class AccountDisabledError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "account_disabled", "The account is disabled.")
