from datetime import datetime

from sqlalchemy import BigInteger, Identity, false, true
from sqlalchemy.orm import Mapped, mapped_column

from tepore.models.base import Base


class SignInCode(Base):
    """A one-time code for an address, which need not have an account yet.

    The row outlives its code, because the limits on codes count rows.
    """

    __tablename__ = "sign_in_codes"

    # Increasing, so the highest id is the latest code.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    # Identifies the client that requested the code.
    client_hash: Mapped[str] = mapped_column(server_default="")
    code_hash: Mapped[str]
    # False until the mail server has accepted the message.
    is_sent: Mapped[bool] = mapped_column(server_default=true())
    is_used: Mapped[bool] = mapped_column(server_default=false())
    # Counted apart, so that other clients cannot void the code for the one that requested it.
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    foreign_failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime] = mapped_column(index=True)
