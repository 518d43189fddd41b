<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Launchtally</string>

    <string name="widget_small_label">Today</string>
    <string name="widget_small_description">Wishlist adds and net sales for one game, from the last check.</string>
    <string name="widget_medium_label">Today and 7 days</string>
    <string name="widget_medium_description">Wishlist adds and net sales for one game, with 7 days of adds.</string>
    <string name="widget_configuration_title">Choose a game</string>

    <string name="widget_pro_required">Widgets are part of Launchtally Pro</string>
    <string name="widget_no_games">Add a game in Launchtally</string>
    <string name="widget_game_missing">Edit this widget to choose a game</string>
    <string name="widget_no_data">Open Launchtally to run a check</string>
</resources>
