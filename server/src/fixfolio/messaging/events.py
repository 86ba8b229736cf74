"""The JSON frames of the WebSocket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Discriminator, RootModel

from fixfolio.accounts.models import Role
from fixfolio.core.schemas import ApiModel, StorableText
from fixfolio.messaging.schemas import Message, SequenceNumber


class MessageSendEvent(ApiModel):
    type: Literal["message.send"]
    id: UUID
    thread_id: UUID
    body: StorableText = ""
    photo_ids: tuple[UUID, ...] = ()


class MarkThreadReadEvent(ApiModel):
    type: Literal["thread.read"]
    thread_id: UUID
    sequence: SequenceNumber


class PingEvent(ApiModel):
    """A heartbeat for JavaScript clients, which cannot send or observe control frames."""

    type: Literal["ping"]


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class MessageAckEvent(ApiModel):
    type: Literal["message.ack"] = "message.ack"
    id: UUID
    message: Message


class MessageErrorEvent(ApiModel):
    type: Literal["message.error"] = "message.error"
    id: UUID | None
    code: str
    detail: str


class MessageNewEvent(ApiModel):
    type: Literal["message.new"] = "message.new"
    message: Message


class ThreadReadEvent(ApiModel):
    type: Literal["thread.read"] = "thread.read"
    thread_id: UUID
    sequence: int
    reader_role: Role


class ThreadUpdatedEvent(ApiModel):
    type: Literal["thread.updated"] = "thread.updated"
    thread_id: UUID


AnyClientEvent = MessageSendEvent | MarkThreadReadEvent | PingEvent
AnyServerEvent = (
    MessageAckEvent
    | MessageErrorEvent
    | MessageNewEvent
    | ThreadReadEvent
    | ThreadUpdatedEvent
    | PongEvent
)


class ClientEvent(RootModel[Annotated[AnyClientEvent, Discriminator("type")]]):
    """A frame that a client sends to /ws."""


class ServerEvent(RootModel[Annotated[AnyServerEvent, Discriminator("type")]]):
    """A frame that /ws sends to a client."""
