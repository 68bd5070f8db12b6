- id: manhattan
  name: Manhattan
  sourceId: iba
  tags: [Classic, Spirit-forward, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 50, unit: ml }
    - { name: sweet vermouth, amount: 20, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Dash the bitters into a mixing glass, add the vermouth and rye, and pile in ice to well above the liquid.
    - Stir for 30 seconds with the back of the spoon against the wall, so that the ice turns quietly and no bubbles form.
    - Strain into a chilled coupe and let the cherry sink to the bottom.
  servingTip: There is no better drink to have in hand while a steak rests.
  info: New Yorkers were ordering it by the 1880s, and most stirred whiskey drinks descend from it. A dull Manhattan is nearly always the fault of old vermouth, so refrigerate the bottle and finish it within two months. Bourbon makes a rounder, sweeter version.
  illustrationSpec:
    colors: ['#C9662E', '#922F1A']
    texture: clear
    garnishes: [cherry]

- id: vieux-carre
  name: Vieux Carré
  sourceId: iba
  tags: [Classic, Spirit-forward, Herbal, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 30, unit: ml }
    - { name: cognac, amount: 30, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: Bénédictine, amount: 1, unit: tsp }
    - { name: Peychaud's bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Spoon the Bénédictine into a mixing glass and leave the spoon there, so that none is lost. Add the bitters, vermouth, cognac and rye.
    - Stir with ice for only 20 seconds, since it will go on softening in the glass.
    - Strain into a rocks glass over the biggest piece of ice you have.
    - Squeeze the orange twist over the drink and add it with the cherry.
  servingTip: Take your time over it after a bowl of gumbo, or strain it into a stemmed glass if you prefer it without ice.
  info: Walter Bergeron created this in the 1930s at the Hotel Monteleone in New Orleans and gave it the French Quarter's old name. Cognac rounds off the rye, and Bénédictine leaves a trace of honey and herbs.
  illustrationSpec:
    colors: ['#D2733A', '#A03A1E']
    texture: clear
    ice: block
    garnishes: [orange-twist, cherry]

- id: tipperary
  name: Tipperary
  sourceId: iba
  tags: [Classic, Spirit-forward, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Irish whiskey, amount: 50, unit: ml }
    - { name: sweet vermouth, amount: 25, unit: ml }
    - { name: green Chartreuse, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the whiskey, vermouth, Chartreuse and bitters over ice in a mixing glass.
    - Stir for 35 seconds, a little longer than usual, because the Chartreuse is stronger than the whiskey.
    - Strain into a cold Nick and Nora glass and scent the top with the orange twist.
  servingTip: Pour it on St. Patrick's Day with aged cheddar and buttered soda bread.
  info: Hugo Ensslin printed an equal-parts Tipperary shortly before Prohibition, and the whiskey's share has grown since. A full-bodied pot still Irish whiskey holds its ground against the herbs better than a light one.
  illustrationSpec:
    colors: ['#CB8E3C', '#995420']
    texture: clear
    garnishes: [orange-twist]

- id: rob-roy
  name: Rob Roy
  aliases: [Scotch Manhattan]
  sourceId: traditional
  tags: [Classic, Spirit-forward, Smoky]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Scotch, amount: 60, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: aromatic bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the cherry in the point of a chilled martini glass.
    - Stir the Scotch, vermouth and bitters with ice for 25 seconds, until the outside of the mixing glass fogs.
    - Strain over the cherry in a slow, steady stream.
  servingTip: It suits a wet evening, an armchair and a dish of smoked almonds.
  info: The Scotch Manhattan shares its name with an 1894 New York operetta about the Highland outlaw. A blended whisky gives a leaner, faintly smoky drink, while a heavily peated malt tends to fight the vermouth.
  illustrationSpec:
    colors: ['#CE7A38', '#9A401E']
    texture: clear
    garnishes: [cherry]

- id: black-manhattan
  name: Black Manhattan
  sourceId: traditional
  tags: [Modern classic, Spirit-forward, Bitter, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: Averna, amount: 30, unit: ml }
    - { name: aromatic bitters, amount: 1, unit: dash }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - {
        name: maraschino cherry,
        amount: 1,
        unit: piece,
        note: 'Dark, to garnish',
        isOptional: true,
      }
  steps:
    - Measure the rye and Averna into a mixing glass and season with the aromatic bitters and orange bitters.
    - Add ice and stir for 35 seconds, until the syrupy amaro has loosened and the spoon moves easily.
    - Strain into a chilled coupe. Put the cherry on a pick, or it will vanish in the dark.
  servingTip: Bring it out after dinner with flourless chocolate cake.
  info: Todd Smith replaced the vermouth with Sicilian amaro at Bourbon & Branch in San Francisco, adding cola, caramel and bitter orange. Averna keeps on the shelf, so this is a good choice if you seldom finish a bottle of vermouth.
  illustrationSpec:
    colors: ['#7A3A1E', '#38160E']
    texture: clear
    garnishes: [cherry]

- id: brooklyn
  name: Brooklyn
  sourceId: traditional
  tags: [Classic, Spirit-forward, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: dry vermouth, amount: 22.5, unit: ml }
    - { name: maraschino liqueur, amount: 7.5, unit: ml }
    - { name: amaro, amount: 7.5, unit: ml, note: Amer Picon or another orange-led kind }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the maraschino liqueur and amaro into a mixing glass first, so that a slip does not cost you the whiskey.
    - Add the dry vermouth and rye, fill with ice and stir for 30 seconds.
    - Strain into a cold Nick and Nora glass and drop in the cherry.
  servingTip: Drier than its neighbor across the river, it works before dinner with pastrami on rye toasts.
  info: The original calls for Amer Picon, a French bitter orange aperitif that is hard to find in the United States. Ramazzotti or CioCiaro comes close, particularly with a dash of orange bitters.
  illustrationSpec:
    colors: ['#E0A04C', '#B96A26']
    texture: clear
    garnishes: [cherry]

- id: red-hook
  name: Red Hook
  sourceId: traditional
  tags: [Modern classic, Spirit-forward, Bitter]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml, note: High proof if possible }
    - { name: Punt e Mes, amount: 15, unit: ml }
    - { name: maraschino liqueur, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Crack a few cubes of ice with the back of a spoon into a mixing glass and top them with whole ones.
    - Pour in the rye, Punt e Mes and maraschino liqueur, and stir for 25 seconds.
    - Taste from the spoon. Once the burn has gone, strain into a chilled coupe and add the cherry.
  servingTip: Set out fennel salami and shards of Parmesan to offset its sweetness.
  info: Vincenzo Errico's drink for Milk & Honey in New York started a run of rye cocktails named for Brooklyn neighborhoods. Punt e Mes is a vermouth with its own bitterness built in, which is why no bitters are needed.
  illustrationSpec:
    colors: ['#C55A30', '#8A2A1A']
    texture: clear
    garnishes: [cherry]

- id: greenpoint
  name: Greenpoint
  sourceId: traditional
  tags: [Modern classic, Spirit-forward, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: yellow Chartreuse, amount: 15, unit: ml }
    - { name: sweet vermouth, amount: 15, unit: ml }
    - { name: aromatic bitters, amount: 1, unit: dash }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put the aromatic bitters and orange bitters in a mixing glass, then the Chartreuse, vermouth and rye.
    - Stir with plenty of ice for 30 seconds, until the cubes have rounded corners.
    - Strain into a chilled glass and pinch the lemon twist a hand's width above it, for a light mist of oil.
  servingTip: Nod to the neighborhood's Polish delis and serve it with kielbasa and mustard.
  info: Michael McIlroy followed the Red Hook with this lighter, honeyed variation at Milk & Honey. Despite the name it takes yellow Chartreuse; the green kind would overpower the vermouth.
  illustrationSpec:
    colors: ['#DE9C40', '#B46420']
    texture: clear
    garnishes: [lemon-twist]

- id: bobby-burns
  name: Bobby Burns
  sourceId: traditional
  tags: [Classic, Spirit-forward, Herbal, Winter]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Scotch, amount: 45, unit: ml }
    - { name: sweet vermouth, amount: 37.5, unit: ml }
    - { name: Bénédictine, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Swirl the Bénédictine into the Scotch in a mixing glass, then add the vermouth.
    - Fill with ice, stir for 25 seconds and strain into a small chilled glass.
    - Give the lemon twist a firm squeeze over the top. With no bitters in the drink, its oil is what lifts the sweetness.
  servingTip: Raise one on Burns Night, January 25, with a finger of shortbread on the saucer.
  info: Named for Scotland's national poet, this is a softer, more wine-rich cousin of the Rob Roy. Some bartenders use Drambuie in place of the Bénédictine, which trades herbs for more honey.
  illustrationSpec:
    colors: ['#C8733A', '#96401F']
    texture: clear
    garnishes: [lemon-twist]

- id: remember-the-maine
  name: Remember the Maine
  sourceId: traditional
  tags: [Classic, Spirit-forward, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: sweet vermouth, amount: 22.5, unit: ml }
    - { name: cherry liqueur, amount: 2, unit: tsp }
    - { name: absinthe, amount: 0.5, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Roll the absinthe around a chilled coupe until the bowl is coated, and pour off what pools.
    - Stir the rye, vermouth and cherry liqueur briskly with ice in a mixing glass for 30 seconds.
    - Strain into the scented glass and garnish with the cherry.
  servingTip: Its dark cherry note makes it a natural before or after roast duck.
  info: Travel writer Charles H. Baker Jr. recorded this in 1939 as a memory of Havana, under the rallying cry of the Spanish-American War. Use a deep red liqueur such as Cherry Heering, since clear maraschino tastes quite different.
  illustrationSpec:
    colors: ['#B9482E', '#7C1C1C']
    texture: clear
    garnishes: [cherry]

- id: rabo-de-galo
  name: Rabo de Galo
  sourceId: traditional
  tags: [Regional, Spirit-forward, Bitter, Aperitif]
  glass: Rocks
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: cachaça, amount: 60, unit: ml }
    - { name: sweet vermouth, amount: 22.5, unit: ml }
    - { name: Cynar, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the cachaça, vermouth and Cynar straight into a rocks glass.
    - Add ice and stir for 20 seconds, then top up with another cube if the first ones have shrunk.
    - Bend the orange twist over the glass and slide it down the side.
  servingTip: Have it as they do in a São Paulo corner bar, with pork cracklings or a hot coxinha.
  info: The name is a word-for-word Portuguese translation of cocktail, the tail of a rooster. Long knocked back as a quick shot, it is worth slowing down over ice, especially with a wood-aged cachaça.
  illustrationSpec:
    colors: ['#B96A34', '#7C3819']
    texture: clear
    ice: cubed
    garnishes: [orange-twist]

- id: corpse-reviver-no-1
  name: Corpse Reviver No. 1
  aliases: ['Corpse Reviver #1']
  sourceId: traditional
  tags: [Classic, Spirit-forward, After dinner, Fall]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cognac, amount: 45, unit: ml }
    - { name: calvados, amount: 22.5, unit: ml }
    - { name: sweet vermouth, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Combine the cognac, calvados and vermouth in a mixing glass and cover them with ice.
    - Stir for 40 seconds. The apple only comes forward once the brandies have taken on enough water.
    - Strain into a cool coupe and finish with the orange twist.
  servingTip: Keep it for a fall night, with ripe Camembert or a slice of apple tart.
  info: The Savoy Cocktail Book proposed it as a morning drink, though it makes far more sense as a nightcap. It has nothing in common with the citrusy No. 2 and tastes instead of baked apple, raisin and oak.
  illustrationSpec:
    colors: ['#D6853C', '#A54C20']
    texture: clear
    garnishes: [orange-twist]

- id: little-italy
  name: Little Italy
  sourceId: traditional
  tags: [Modern classic, Spirit-forward, Bitter]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: sweet vermouth, amount: 22.5, unit: ml }
    - { name: Cynar, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Skewer the cherries, with a little of their syrup still clinging, and lay them in a chilled Nick and Nora glass.
    - Stir the rye, vermouth and Cynar over ice for 30 seconds, until the color lightens to mahogany.
    - Strain over the cherries, which will sweeten the last sip.
  servingTip: Drink it while the ragù simmers, with marinated mushrooms or other antipasti.
  info: Audrey Saunders served this at Pegu Club, a few blocks from the New York neighborhood it is named for. Cynar has an artichoke on the label but tastes earthy and bittersweet, and here it does the work of the bitters.
  illustrationSpec:
    colors: ['#A9522A', '#6A2616']
    texture: clear
    garnishes: [cherry]

- id: de-la-louisiane
  name: De La Louisiane
  aliases: [La Louisiane]
  sourceId: traditional
  tags: [Classic, Spirit-forward, Herbal, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 45, unit: ml }
    - { name: sweet vermouth, amount: 22.5, unit: ml }
    - { name: Bénédictine, amount: 15, unit: ml }
    - { name: absinthe, amount: 3, unit: dash }
    - { name: Peychaud's bitters, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Dash the absinthe into a mixing glass with your thumb over most of the bottle's mouth, then add the Peychaud's bitters.
    - Pour in the rye, vermouth and Bénédictine, add ice and stir for 35 seconds, until silky rather than syrupy.
    - Strain into a well-chilled coupe with the cherry waiting at the bottom.
  servingTip: It is rich enough to end a meal, with spiced pecans to nibble.
  info: Once the house cocktail of Restaurant de la Louisiane in New Orleans, it falls between a Sazerac and a Vieux Carré. The 1937 recipe used equal parts, and the extra rye here keeps the Bénédictine in check.
  illustrationSpec:
    colors: ['#D4622F', '#A22C1C']
    texture: clear
    garnishes: [cherry]

- id: perfect-manhattan
  name: Perfect Manhattan
  sourceId: traditional
  tags: [Classic, Spirit-forward, Aperitif]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: sweet vermouth, amount: 15, unit: ml }
    - { name: dry vermouth, amount: 15, unit: ml }
    - { name: aromatic bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Measure the sweet vermouth and dry vermouth into a mixing glass, keeping them exactly even, since the sweet one easily takes over.
    - Add the rye, bitters and ice, and stir smoothly for 30 seconds.
    - Strain into a chilled glass and garnish with the lemon twist, which suits this drier drink better than a cherry.
  servingTip: Choose it over the sweet version when a shrimp cocktail or roast chicken is on the way.
  info: In bar language, perfect means that the vermouth is split evenly between sweet and dry. The result is paler and crisper than a standard Manhattan, with more of the whiskey showing.
  illustrationSpec:
    colors: ['#DD9444', '#B25A24']
    texture: clear
    garnishes: [lemon-twist]
