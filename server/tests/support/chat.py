"""Sends chat events, and reads their acknowledgements and results."""

from uuid import uuid4


def build_submission(channel, text="Hello", **fields):
    return {"channelId": str(channel.id), "clientId": str(uuid4()), "text": text} | fields


def send_message(socket, channel, text="Hello", **fields):
    return socket.emit("message:send", build_submission(channel, text, **fields), callback=True)


def send_typing(socket, channel):
    return socket.emit("typing", {"channelId": str(channel.id)}, callback=True)


def send_read_mark(socket, channel, up_to=1):
    return socket.emit("read", {"channelId": str(channel.id), "upTo": up_to}, callback=True)


def get_refusal(acknowledgement):
    return acknowledgement["status"], acknowledgement["error"]["code"]


def list_texts(client, channel, query=""):
    response = client.get(f"/chat/channels/{channel.id}/messages{query}")
    return [message["text"] for message in response.json]
