from balcao.mail.mailer import Email


class RecordingMailer:
    """Keeps e-mails in memory and prints them instead of sending them."""

    def __init__(self) -> None:
        self.sent_emails: list[Email] = []

    def send(self, email: Email) -> None:
        self.sent_emails.append(email)
        print(f"To: {email.recipient}\nSubject: {email.subject}\n\n{email.body}", flush=True)
