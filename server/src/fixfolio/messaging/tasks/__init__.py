from fixfolio.messaging.tasks.report_emails import send_report_emails
from fixfolio.messaging.tasks.unread_emails import send_unread_emails

__all__ = ["send_report_emails", "send_unread_emails"]
