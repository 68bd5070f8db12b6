- id: red-wine
  name: red wine
  aliases: [dry red wine]
  abv: 13.5
  allergens: [sulfites]
  description: A young, fruity bottle with little oak is best for sangria and mulling.

- id: white-wine
  name: white wine
  aliases: [dry white wine]
  abv: 12
  allergens: [sulfites]
  description: Choose a crisp, unoaked one such as Pinot Grigio or Sauvignon Blanc.

- id: sweet-white-wine
  name: sweet white wine
  aliases: [Moscato, pipeño]
  abv: 10
  allergens: [sulfites]
  description: A light, grapey wine with enough sugar to need little more.

- id: rose-wine
  name: rosé wine
  aliases: [rosé]
  abv: 12.5
  allergens: [sulfites]
  description: A darker, dry rosé keeps its color and taste when frozen or diluted.
  substituteIds: [white-wine]

- id: sparkling-wine
  name: sparkling wine
  aliases: [bubbly, crémant, Sekt]
  abv: 12
  allergens: [sulfites]
  description: Use a well-chilled brut and open it just before pouring.

- id: champagne
  name: Champagne
  aliases: [brut Champagne]
  parentId: sparkling-wine
  abv: 12
  allergens: [sulfites]
  description: Dry and toasty, with fine bubbles that last in a mixed drink.
  substituteIds: [cava, prosecco, sparkling-wine]

- id: prosecco
  name: prosecco
  parentId: sparkling-wine
  abv: 11
  allergens: [sulfites]
  description: A frothy Italian sparkling wine with a taste of pear.
  substituteIds: [cava, champagne, sparkling-wine]

- id: cava
  name: cava
  parentId: sparkling-wine
  abv: 11.5
  allergens: [sulfites]
  description: Spain's bottle-fermented sparkling wine, as dry as Champagne and cheaper.
  substituteIds: [champagne, prosecco, sparkling-wine]

- id: vermouth
  name: vermouth
  abv: 16
  allergens: [sulfites]
  description: Fortified, herb-flavored wine that keeps about two months in the refrigerator once opened.

- id: sweet-vermouth
  name: sweet vermouth
  aliases: [red vermouth, rosso vermouth, Italian vermouth, sweet red vermouth]
  parentId: vermouth
  abv: 16
  allergens: [sulfites]
  description: The rich, spiced red vermouth of the Manhattan and the Negroni.

- id: dry-vermouth
  name: dry vermouth
  aliases: [French vermouth, extra dry vermouth]
  parentId: vermouth
  abv: 18
  allergens: [sulfites]
  description: Pale and herbal, and the quickest of the vermouths to go stale.

- id: blanc-vermouth
  name: blanc vermouth
  aliases: [bianco vermouth]
  parentId: vermouth
  abv: 16
  allergens: [sulfites]
  description: Clear like dry vermouth but sweet, with vanilla and floral notes.
  substituteIds: [lillet-blanc]

- id: punt-e-mes
  name: Punt e Mes
  parentId: sweet-vermouth
  abv: 16
  allergens: [sulfites]
  description: A Turin vermouth with an extra measure of bitterness.
  substituteIds: [sweet-vermouth]

- id: lillet-blanc
  name: Lillet Blanc
  aliases: [Lillet]
  abv: 17
  allergens: [sulfites]
  description: A Bordeaux aperitif wine that tastes of honey and candied orange.
  substituteIds: [blanc-vermouth]

- id: sherry
  name: sherry
  abv: 17
  allergens: [sulfites]
  description: Fortified wine from Jerez; use a dry one unless a recipe says otherwise.

- id: fino-sherry
  name: fino sherry
  aliases: [fino, manzanilla]
  parentId: sherry
  abv: 15
  allergens: [sulfites]
  description: Pale, bone-dry and saline, and best within a week of opening.

- id: amontillado-sherry
  name: amontillado sherry
  aliases: [amontillado]
  parentId: sherry
  abv: 18
  allergens: [sulfites]
  description: A dry amber sherry with a hazelnut aroma.
  substituteIds: [oloroso-sherry]

- id: oloroso-sherry
  name: oloroso sherry
  aliases: [oloroso]
  parentId: sherry
  abv: 19
  allergens: [sulfites]
  description: Dark and full-bodied, tasting of walnut and dried fig.
  substituteIds: [amontillado-sherry]

- id: port
  name: port
  aliases: [port wine]
  abv: 20
  allergens: [sulfites]
  description: Sweet fortified wine from Portugal's Douro Valley.

- id: ruby-port
  name: ruby port
  parentId: port
  abv: 20
  allergens: [sulfites]
  description: Young, deep red and full of berry flavor, which suits mulling.
  substituteIds: [port]

- id: tawny-port
  name: tawny port
  parentId: port
  abv: 20
  allergens: [sulfites]
  description: Barrel aging turns it brown, nutty and caramel-like.
  substituteIds: [port]

- id: white-port
  name: white port
  abv: 19
  allergens: [sulfites]
  description: Made from white grapes; a dry one is best with tonic.
  substituteIds: [blanc-vermouth]

- id: sake
  name: sake
  aliases: [nihonshu]
  abv: 15
  description: A Japanese rice brew, of which a dry junmai mixes and warms well.

- id: beer
  name: beer
  abv: 5
  allergens: [gluten]
  description: Pick one with little hop bitterness, which mixing and heating exaggerate.

- id: lager
  name: lager
  aliases: [pilsner, Mexican lager]
  parentId: beer
  abv: 4.5
  allergens: [gluten]
  description: Pale, crisp and neutral enough for lime, soda or tomato.

- id: stout
  name: stout
  aliases: [Guinness, Irish stout]
  parentId: beer
  abv: 4.2
  allergens: [gluten]
  description: A black beer whose roasted barley tastes of coffee and cocoa.

- id: foreign-extra-stout
  name: foreign extra stout
  aliases: [Guinness Foreign Extra, export stout]
  parentId: stout
  abv: 7.5
  allergens: [gluten]
  description: A strong, bittersweet stout that is popular in the Caribbean and West Africa.
  substituteIds: [stout]

- id: hard-cider
  name: hard cider
  aliases: [dry cider, alcoholic cider]
  abv: 5
  allergens: [sulfites]
  description: Fermented apple juice, known simply as cider outside North America.
