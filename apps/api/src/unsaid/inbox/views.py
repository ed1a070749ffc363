"""What an owner sees of a suggestion."""

from unsaid.core.encryption import BoxCipher
from unsaid.inbox import schemas
from unsaid.submissions.content import decrypt_body, decrypt_display_name
from unsaid.submissions.models import Suggestion


def build_suggestion_view(cipher: BoxCipher, suggestion: Suggestion) -> schemas.Suggestion:
    return schemas.Suggestion(
        id=suggestion.id,
        box_id=suggestion.box_id,
        body=decrypt_body(cipher, suggestion),
        category=suggestion.category,
        display_name=decrypt_display_name(cipher, suggestion),
        verified=suggestion.verified,
        read=suggestion.read,
        starred=suggestion.starred,
        moderation=suggestion.moderation,
        resolution_status=suggestion.resolution_status,
        replied=suggestion.replied,
        awaiting_reply=suggestion.awaiting_reply,
        has_follow_up=suggestion.has_follow_up,
        created_at=suggestion.created_at,
        last_activity_at=suggestion.last_activity_at,
        activity_sequence=suggestion.activity_sequence,
        search_excerpt=None,
    )
