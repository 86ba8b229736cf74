import asyncio

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(check_condition):
    """Poll the coroutine function `check_condition` until it is true, or raise TimeoutError."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
