"""Hypothesis strategies for location texts."""

from hypothesis import strategies as st

from sidelight.geocoding.schemas import MAX_TEXT_LENGTH

# The grammar's keywords and punctuation, and names in the sample gazetteer.
FRAGMENTS = (
    "between|and|at|from|to|&|,|:|-|/|(|)|#|DEAD END|BEND|Apt|NY|Brooklyn|10118|0|350|85-08|One|"
    "East|W|Street|Ave|5 Ave|E 44 St|79th|Madison|Bedford|N 7th|37 Ave|Central Park|Baseball-02|"
    "Bandshell Plaza|5 Ave between E 44 St and|Central Park:|²|٣|é|\x00"
)

location_texts = st.one_of(
    st.text(max_size=MAX_TEXT_LENGTH),
    st.lists(st.sampled_from(FRAGMENTS.split("|")), max_size=30).map(" ".join),
    st.sampled_from(FRAGMENTS.split("|")).map(
        lambda fragment: (fragment * MAX_TEXT_LENGTH)[:MAX_TEXT_LENGTH]
    ),
)
