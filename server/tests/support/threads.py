async def get_messages(account, thread_id):
    response = await account.client.get(f"/threads/{thread_id}/messages")
    return response.json()["messages"]


async def get_thread(account, thread_id):
    return (await account.client.get(f"/threads/{thread_id}")).raise_for_status().json()
