"""Fixed responses for Koha's routes. It does not evaluate filters or apply writes."""

import json
from urllib.parse import parse_qsl

import httpx

from tests.library_systems.koha import payloads

BASE_URL = "https://koha.example"


class KohaMock:
    """By default Koha has one available item and one patron, and accepts every write."""

    def __init__(self, router):
        self.router = router
        self.items_route = router.get("/api/v1/items", headers={"x-koha-embed": "biblio"})
        self.set_items(payloads.build_item())
        self.set_items_with_status("in_transit")
        self.set_items_with_status("on_hold")
        self.set_circulation()
        self.set_codes()
        self.set_rows("/libraries", *payloads.LIBRARIES)
        self.set_rows(
            "/item_types",
            payloads.build_item_type("BK", "Books"),
            payloads.build_item_type("CR", "Continuing Resources"),
        )
        self.set_rows("/biblios", payloads.build_biblio())
        self.set_rows("/holds/queue")
        self.set_rows("/patrons", payloads.build_patron())
        self.set_checkin()
        self.checkin_action_route = router.post(path__regex=r"/api/v1/checkins/5/\w+")
        self.checkin_action_route.respond(201, json={})
        router.post("/api/v1/checkouts").respond(201, json=payloads.build_checkout())
        router.post("/cgi-bin/koha/circ/set-library.pl").respond(302)
        router.post("/cgi-bin/koha/cataloguing/additem.pl").respond(200)
        router.post("/cgi-bin/koha/tools/inventory.pl").respond(200)

    def set_rows(self, path, *rows):
        self.router.get(f"/api/v1{path}").mock(build_list_response(rows))

    def set_items(self, *items, total_count=None):
        self.items_route.mock(build_list_response(items, total_count))

    def set_item_results(self, *results):
        """Answer consecutive item queries with the lists in `results`."""
        self.items_route.mock(side_effect=[build_list_response(items) for items in results])

    def set_items_with_status(self, status, *items):
        route = self.router.get(path="/api/v1/items", url__regex=f"_status.+{status}")
        route.mock(build_list_response(items))

    def set_circulation(self, checkout=None, transfer=None, first_hold=None):
        embedded = {"checkout": checkout, "transfer": transfer, "first_hold": first_hold}
        self.set_rows("/biblios/7/items", payloads.build_item() | embedded)

    def set_codes(self, locations=payloads.LOCATIONS, lost_values=payloads.LOST_VALUES):
        self.set_rows(
            "/authorised_value_categories",
            payloads.build_category("LOC", locations),
            payloads.build_category("LOST", lost_values),
        )

    def set_checkin(self, **fields):
        self.router.post("/api/v1/checkins").respond(json=payloads.build_checkin(**fields))

    def clear_queue(self, patron_holds=(), open_checkouts=(), returned_checkouts=()):
        """Empty the holds queue. The parameters are what Koha has for the hold's patron."""
        self.set_rows("/holds/queue")
        self.router.get("/cgi-bin/koha/svc/holds").respond(json={"aaData": patron_holds})
        checkouts = {"false": open_checkouts, "true": returned_checkouts}

        def respond_with_checkouts(request):
            return build_list_response(checkouts[request.url.params["checked_in"]])

        self.router.get("/api/v1/biblios/7/checkouts").mock(side_effect=respond_with_checkouts)

    def set_login(self, username="desk"):
        """Accept any password for `username`, who has every permission."""
        self.set_page("GET", "mainpage.pl", payloads.LOGIN_PAGE, "anonymous-session")
        staff_page = payloads.build_staff_page(username)
        self.set_page("POST", "mainpage.pl", staff_page, f"session-of-{username}")
        self.set_page("GET", "tools/inventory.pl", staff_page)
        self.router.get("/api/v1/checkouts/0").respond(404)
        self.router.put("/api/v1/biblios/0/items/0").respond(404)

    def set_page(self, method, path, html, session_id="session-of-desk"):
        headers = {"set-cookie": f"CGISESSID={session_id}; path=/; HttpOnly; SameSite=Lax"}
        self.router.request(method, f"/cgi-bin/koha/{path}").respond(html=html, headers=headers)

    def set_response(self, method, path, status, **body):
        self.router.request(method, f"/api/v1{path}").respond(status, json=body)

    def deny_route(self, method, path):
        self.set_response(method, path, 403, required_permissions={"catalogue": "1"})

    def list_requests(self, path_suffix=""):
        requests = [call.request for call in self.router.calls]
        return [request for request in requests if request.url.path.endswith(path_suffix)]

    def list_writes(self):
        """Return the last path segment of each request other than GET."""
        requests = [request for request in self.list_requests() if request.method != "GET"]
        return [request.url.path.rsplit("/")[-1] for request in requests]

    def get_last_form(self, path_suffix):
        content = self.list_requests(path_suffix)[-1].content.decode()
        return dict(parse_qsl(content, keep_blank_values=True))

    def get_last_body(self, path_suffix):
        return json.loads(self.list_requests(path_suffix)[-1].content)

    def get_last_item_conditions(self):
        return json.loads(self.items_route.calls.last.request.url.params["q"])["-and"]


def build_list_response(rows, total_count=None):
    headers = {"x-total-count": str(total_count or len(rows))}
    return httpx.Response(200, json=list(rows), headers=headers)
