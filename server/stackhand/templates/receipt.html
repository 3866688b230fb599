{# Mail clients drop style sheets and modern layout, so this uses tables and inline styles. #}
{% set secondary = "font-size: 14px; color: #616161" %}
{% set column_heading = "padding: 0 0 8px; border-bottom: 2px solid #212121; font-size: 13px" %}
{% set cell = "padding: 12px 0; border-bottom: 1px solid #e0e0e0; vertical-align: top" %}
<!DOCTYPE html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ texts.title }}</title>
  <style>
    @page { margin: 8%; }
    @media print {
      * { color: #000 !important; background: none !important; }
      body { padding: 0 !important; }
      tr { break-inside: avoid; }
      .receipt { max-width: none !important; }
      .header, .content { padding: 0 0 20px !important; }
    }
    {# Receipt printers with 58 mm or 80 mm paper rolls. #}
    @media print and (max-width: 90mm) {
      body { zoom: 0.75; }
    }
  </style>
</head>
<body style="margin: 0; padding: 16px 12px; background: #f5f5f5">
  <div class="receipt" style="max-width: 560px; margin: 0 auto; font: 16px/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; color: #212121; word-break: break-word">
    <div class="header" style="padding: 20px; border-radius: 12px 12px 0 0; background: #1976d2; color: #ffffff">
      <div style="font-size: 14px">{{ texts.title }}</div>
      <h1 style="margin: 2px 0 0; font-size: 22px; line-height: 1.25">{{ institution_name }}</h1>
    </div>
    <div class="content" style="padding: 20px; border-radius: 0 0 12px 12px; background: #ffffff">
      <h2 style="margin: 0; font-size: 18px">{{ heading }}</h2>
      <p style="margin: 2px 0 20px; {{ secondary }}">{{ branch_name }} · <span style="white-space: nowrap">{{ format_date(checked_out_at) }}</span></p>
      <table style="width: 100%; border-collapse: collapse; font: inherit">
        <thead>
          <tr>
            <th scope="col" style="{{ column_heading }}; text-align: left">{{ texts.item_heading }}</th>
            <th scope="col" style="{{ column_heading }}; text-align: right; white-space: nowrap">{{ texts.due_heading }}</th>
          </tr>
        </thead>
        <tbody>
          {% for loan in loans %}
          <tr>
            <td style="{{ cell }}">
              <div dir="auto" style="font-weight: 600; text-align: left">{{ loan.item.title }}</div>
              {% if loan.item.author %}
              <div dir="auto" style="{{ secondary }}; text-align: left">{{ loan.item.author }}</div>
              {% endif %}
              <div style="{{ secondary }}; font-size: 12px">{{ [loan.item.volume, loan.item.barcode] | select | join(" · ") }}</div>
            </td>
            <td style="{{ cell }}; padding-left: 16px; text-align: right; white-space: nowrap; font-weight: 700; color: #1565c0">{{ format_date(loan.due_at) }}</td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
      <p style="margin: 20px 0 0; {{ secondary }}">{{ texts.closing }}</p>
    </div>
  </div>
</body>
</html>
