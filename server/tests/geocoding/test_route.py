from sidelight.boroughs import Borough
from tests.geocoding.builders import create_park, create_street, geocode, get_paths, get_position

GRID = (
    create_street("5 AVE", (0, 0), (0, 200), (0, 400)),
    create_street("MADISON AVE", (300, 0), (300, 200), (300, 400)),
    create_street("E 44 ST", (0, 0), (300, 0)),
    create_street("E 45 ST", (0, 200), (300, 200)),
    create_street("E 46 ST", (0, 400), (300, 400)),
)
FORMATION_BLOCK = "E 44 St between Madison Ave and 5 Ave"
MAIN_STRETCH = "5 Ave between E 44 St and E 46 St"


def test_point_is_on_the_main_stretch_whose_path_comes_first():
    result = geocode(f"{FORMATION_BLOCK},  {MAIN_STRETCH}", *GRID)

    assert (get_position(result), result.street_name, result.bearing_deg) == (
        (0, 200),
        "5th Ave",
        0,
    )
    assert get_paths(result) == [[(0, 0), (0, 400)], [(300, 0), (0, 0)]]


def test_short_stretches_of_one_street_add_up():
    text = f"{FORMATION_BLOCK}, 5 Ave between 44 St and 45 St, 5 Ave between 45 St and 46 St"

    assert geocode(text, *GRID).street_name == "5th Ave"


def test_repeated_block_counts_and_is_drawn_once():
    text = f"{FORMATION_BLOCK}, E 44 St between 5 Ave and Madison Ave, {MAIN_STRETCH}"

    result = geocode(text, *GRID)

    assert (result.street_name, len(result.paths)) == ("5th Ave", 2)


def test_unknown_stretch_is_skipped():
    result = geocode(f"Elm St between Oak St and Pine St, {MAIN_STRETCH}", *GRID)

    assert get_paths(result) == [[(0, 0), (0, 400)]]


def test_route_that_ends_outside_the_city_is_traced():
    text = f"{MAIN_STRETCH}, Lincoln Tunnel between 10 Ave and Weehawken NJ"

    assert get_paths(geocode(text, *GRID)) == [[(0, 0), (0, 400)]]


def test_route_takes_precedence_over_the_park_at_its_start():
    park = create_park("Battery Park", (900, 900))

    assert geocode(f"Battery Park: Lawn ,{MAIN_STRETCH}", *GRID, park).precision == "street"


def test_point_is_not_on_a_highway():
    highway = create_street("FDR DR", (0, 0), (-900, 200), (0, 400), rw_type="2")

    result = geocode(f"FDR Dr between E 44 St and E 46 St, {FORMATION_BLOCK}", *GRID, highway)

    assert result.street_name == "E 44th St"


def test_route_continues_in_another_borough_but_its_point_does_not():
    result = geocode(
        f"{MAIN_STRETCH}, Surf Ave between W 10 St and W 21 St",
        *GRID,
        create_street("SURF AVE", (5000, 0), (6000, 0), borough=Borough.BROOKLYN),
        create_street("W 10 ST", (5000, 0), (5000, 90), borough=Borough.BROOKLYN),
        create_street("W 21 ST", (6000, 0), (6000, 90), borough=Borough.BROOKLYN),
    )

    assert get_paths(result) == [[(0, 0), (0, 400)], [(5000, 0), (6000, 0)]]
    assert get_position(result) == (0, 200)
