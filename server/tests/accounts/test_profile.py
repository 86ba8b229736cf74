import pytest


async def update_profile(account, changes):
    response = await account.client.patch("/account", json=changes)
    response.raise_for_status()
    return (await account.client.get("/account")).json()


async def test_account_includes_the_support_email(owner, settings):
    response = await owner.client.get("/account")

    assert response.json()["supportEmail"] == settings.support_email


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("07400 123456", "+447400123456"),
        ("+44 (0)7400 123456", "+447400123456"),
        ("0044 7400-123-456", "+447400123456"),
        ("+353 85 012 3456", "+353850123456"),
        ("020 7946 0123 ext. 12", "+442079460123;ext=12"),
        ("+442079460123;ext=12", "+442079460123;ext=12"),
    ],
)
async def test_phone_is_stored_in_international_format(owner, phone, expected):
    profile = await update_profile(owner, {"phone": phone})

    assert profile["phone"] == expected


@pytest.mark.parametrize("phone", [None, "", " "])
async def test_null_or_blank_phone_clears_it(create_account, phone):
    account = await create_account(phone="+447400123456")

    profile = await update_profile(account, {"phone": phone})

    assert profile["phone"] is None


async def test_display_name_is_stored_as_one_trimmed_line(owner):
    profile = await update_profile(owner, {"displayName": " Ada\n Lovelace "})

    assert profile["displayName"] == "Ada Lovelace"


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "🔧" * 200},
        {"warrantyRemindersEnabled": False},
        {"messageNotificationsEnabled": False},
        {"emailNotificationsEnabled": False},
    ],
)
async def test_update_changes_only_the_given_field(create_account, changes):
    account = await create_account(display_name="Ada", phone="+447400123456")
    original_profile = (await account.client.get("/account")).json()

    profile = await update_profile(account, changes)

    assert profile == {**original_profile, **changes}


async def test_update_cannot_change_email_or_role(owner):
    profile = await update_profile(owner, {"email": "eve@example.com", "role": "business"})

    assert (profile["email"], profile["role"]) == (owner.user.email, "owner")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("phone", "12345"),
        ("phone", "call me"),
        ("displayName", "a" * 201),
        ("displayName", "A\x00da"),
        ("displayName", None),
    ],
    ids=["short phone", "text as phone", "long name", "NUL in name", "null name"],
)
async def test_invalid_value_is_refused_with_its_field_name(owner, field_name, value):
    response = await owner.client.patch("/account", json={field_name: value})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", field_name]
