"""The words of a receipt in each language."""

from dataclasses import dataclass

from stackhand.schemas.authentication import Language


@dataclass(frozen=True)
class ReceiptTexts:
    title: str
    one_item: str
    several_items: str
    item_heading: str
    due_heading: str
    closing: str


RECEIPT_TEXTS = {
    Language.ENGLISH: ReceiptTexts(
        title="Due date receipt",
        one_item="1 item checked out",
        several_items="{count} items checked out",
        item_heading="Title",
        due_heading="Due",
        closing="Please return each item by its due date. Thank you for your visit.",
    ),
    Language.FRENCH: ReceiptTexts(
        title="Reçu de prêt",
        one_item="1 document emprunté",
        several_items="{count} documents empruntés",
        item_heading="Titre",
        due_heading="À rendre le",
        closing="Veuillez rendre chaque document au plus tard à la date indiquée. "
        "Merci de votre visite.",
    ),
    Language.GERMAN: ReceiptTexts(
        title="Ausleihbeleg",
        one_item="1 Medium ausgeliehen",
        several_items="{count} Medien ausgeliehen",
        item_heading="Titel",
        due_heading="Fällig am",
        closing="Bitte geben Sie die Medien bis zum Ende der Leihfrist zurück. "
        "Vielen Dank für Ihren Besuch.",
    ),
    Language.SPANISH: ReceiptTexts(
        title="Recibo de préstamo",
        one_item="1 ejemplar prestado",
        several_items="{count} ejemplares prestados",
        item_heading="Título",
        due_heading="Vence el",
        closing="Devuelva cada ejemplar a más tardar en la fecha indicada. Gracias por su visita.",
    ),
}
