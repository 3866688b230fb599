from pymarc import Field, Record, Subfield


def build_record(*fields, record_type="am"):
    """Return a UTF-8 record with `fields`, each written as `245$aEmma$cJane Austen`."""
    record = Record(leader=f"00000n{record_type} a2200000 a 4500", force_utf8=True)
    for field in fields:
        tag, *parts = field.split("$")
        record.add_field(Field(tag, subfields=[Subfield(part[0], part[1:]) for part in parts]))
    return record
