- id: old-fashioned
  name: Old Fashioned
  sourceId: iba
  tags: [Spirit-forward, Classic]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: bourbon, amount: 45, unit: ml, note: Or rye whiskey }
    - { name: Angostura bitters, amount: 3, unit: dash }
    - { name: sugar cube, amount: 4, unit: g }
    - { name: water, amount: 4, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Set the sugar cube in a rocks glass and soak it with the bitters and water.
    - Crush and grind it for 30 seconds, until you have a smooth syrup. Any grains left now will not dissolve later.
    - Add the bourbon and your largest ice, and stir for 25 seconds.
    - Bend the orange twist over the glass, skin side down, then tuck it in with the cherry.
  servingTip: Sip it slowly from a heavy glass; it is meant to start strong and mellow as the ice melts.
  info: Spirit, sugar, water and bitters was the definition of a cocktail in 1806, and the name came later from drinkers who wanted it made the old way. Nothing masks the whiskey, so use one you would drink neat.
  illustrationSpec:
    colors: ['#E39C42', '#B45E1C']
    texture: clear
    ice: block
    garnishes: [orange-twist, cherry]

- id: sazerac
  name: Sazerac
  sourceId: iba
  tags: [Spirit-forward, Classic, Herbal]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: cognac, amount: 50, unit: ml }
    - { name: absinthe, amount: 10, unit: ml, note: To rinse the glass }
    - { name: Peychaud's bitters, amount: 2, unit: dash }
    - { name: sugar cube, amount: 4, unit: g }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Swirl the absinthe around a small rocks glass, fill it with ice and let it chill while you mix.
    - In a mixing glass, muddle the sugar cube with the bitters and a splash of the cognac until dissolved.
    - Add the rest of the cognac and fresh ice, and stir for 30 seconds.
    - Empty the rocks glass, leaving only a film of absinthe, and strain the drink into it.
    - Squeeze the lemon twist over the top and rest it on the rim rather than in the drink.
  servingTip: Serve it with no ice and the glass mostly empty, because that space holds the scent of anise and lemon.
  info: Louisiana lawmakers made this the official cocktail of New Orleans in 2008. Most bars there pour rye, which is drier and spicier than cognac, and half of each is excellent too. Peychaud's gives the red glow and has no real substitute.
  illustrationSpec:
    colors: ['#E5823F', '#BC4423']
    texture: clear
    garnishes: [lemon-twist]

- id: rusty-nail
  name: Rusty Nail
  sourceId: iba
  tags: [Spirit-forward, Classic, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: Scotch, amount: 45, unit: ml }
    - { name: Drambuie, amount: 25, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the Scotch over ice in a rocks glass and let the Drambuie sink through it.
    - Stir for 20 seconds, until you no longer see oily swirls.
    - Add the lemon twist, which keeps the honey from feeling heavy.
  servingTip: It belongs by a fire after a cold walk, with a piece of shortbread.
  info: Drambuie is itself Scotch sweetened with honey and herbs, so the two join seamlessly. This is the sweet balance of the drink's 1960s heyday; halve the liqueur or use a peated whisky for a drier one.
  illustrationSpec:
    colors: ['#EDB552', '#C67C24']
    texture: clear
    ice: cubed
    garnishes: [lemon-twist]

- id: stinger
  name: Stinger
  sourceId: iba
  tags: [Spirit-forward, After dinner, Classic, Herbal]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cognac, amount: 50, unit: ml }
    - { name: white crème de menthe, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Leaf, to garnish', isOptional: true }
  steps:
    - Pack a mixing glass with ice and pour in the cognac and crème de menthe.
    - Stir for 40 seconds, as this drink tastes sticky unless it is thoroughly cold.
    - Strain into a frosted martini glass and float the mint leaf.
  servingTip: Offer it in place of after-dinner mints, or pour it over crushed ice in summer.
  info: This was the nightcap of New York society for much of the twentieth century, warm with brandy and then suddenly cool. Green crème de menthe tastes the same but turns it the color of a pond.
  illustrationSpec:
    colors: ['#F0C478', '#D4913C']
    texture: clear
    garnishes: [mint]

- id: french-connection
  name: French Connection
  sourceId: iba
  tags: [Spirit-forward, After dinner, Nutty, Classic]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cognac, amount: 35, unit: ml }
    - { name: amaretto, amount: 35, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Swirl the cognac and amaretto together in a rocks glass.
    - Lower in a large piece of ice and stir for 15 seconds.
    - Let it stand for 1 minute before the first sip, so that a little water loosens the liqueur.
  servingTip: An unsweetened espresso alongside keeps each sip tasting fresh.
  info: It shares its name with the 1971 Gene Hackman film and tastes of marzipan and raisins. Equal parts make it a dessert, and a young, lively VS cognac cuts through better than an old one.
  illustrationSpec:
    colors: ['#D98B3C', '#A2501A']
    texture: clear
    ice: block

- id: black-russian
  name: Black Russian
  sourceId: iba
  tags: [Spirit-forward, After dinner, Classic, Sweet]
  glass: Rocks
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 50, unit: ml }
    - { name: coffee liqueur, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Fill a rocks glass to the top with ice and add the vodka, then the coffee liqueur.
    - Stir for 20 seconds, lifting from the bottom, until the color is the same all the way down.
    - Add the cherry on a pick if you want one.
  servingTip: Pour it after dinner next to a brownie or a scoop of vanilla ice cream.
  info: Gustave Tops is credited with mixing the first one at the Hotel Metropole in Brussels in 1949. It is older and a good deal drier than the White Russian, which adds cream.
  illustrationSpec:
    colors: ['#6B3A1E', '#2C150B']
    texture: clear
    ice: cubed
    garnishes: [cherry]

- id: godfather
  name: Godfather
  sourceId: traditional
  tags: [Spirit-forward, After dinner, Nutty, Classic]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: Scotch, amount: 60, unit: ml }
    - { name: amaretto, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Stir the Scotch and amaretto with ice in a mixing glass for 20 seconds.
    - Taste it. The almond should arrive after the malt, not ahead of it.
    - Strain onto fresh ice in a rocks glass and run the orange twist around the rim.
  servingTip: Put out hard almond biscotti for dunking.
  info: The 1970s version was often half amaretto. With this much less it drinks like a nutty Old Fashioned, and the same recipe made with vodka is called a Godmother.
  illustrationSpec:
    colors: ['#E7A94E', '#BD7025']
    texture: clear
    ice: block
    garnishes: [orange-twist]

- id: oaxaca-old-fashioned
  name: Oaxaca Old Fashioned
  sourceId: traditional
  tags: [Spirit-forward, Modern classic, Smoky]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: reposado tequila, amount: 45, unit: ml }
    - { name: mezcal, amount: 15, unit: ml }
    - { name: agave syrup, amount: 1, unit: tsp }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Peel, to garnish', isOptional: true }
  steps:
    - Dissolve the agave syrup in the tequila, mezcal and bitters in a rocks glass before anything is cold.
    - Add a big piece of ice and stir for 25 seconds.
    - Snap the orange peel over the drink. To flame it, squeeze it through a lit match, aimed away from people and bottles.
    - Drop the peel in, skin side up.
  servingTip: It is very good with mole, or with a square of gritty Mexican chocolate.
  info: Phil Ward's 2007 drink at Death & Co in New York introduced many people to mezcal. The smoke is a seasoning here, and chocolate bitters are a popular swap for the Angostura.
  illustrationSpec:
    colors: ['#F4CF86', '#DDA048']
    texture: clear
    ice: block
    garnishes: [orange-twist]

- id: rum-old-fashioned
  name: Rum Old Fashioned
  sourceId: traditional
  tags: [Spirit-forward, After dinner, Spiced]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: aged rum, amount: 60, unit: ml }
    - { name: demerara syrup, amount: 1, unit: tsp }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Sip the rum first. If it is already sweet, as many are, use only half the demerara syrup.
    - Combine them in a rocks glass with the Angostura bitters and orange bitters.
    - Stir with ice for 30 seconds and finish with the lime twist, which sharpens the molasses.
  servingTip: Bring it out with banana bread, flan or grilled pineapple.
  info: Toffee, vanilla and baking spice take the place of whiskey's grain. A Barbados rum makes a balanced one, and replacing a quarter of it with Jamaican adds ripe fruit.
  illustrationSpec:
    colors: ['#CE7F35', '#8F4316']
    texture: clear
    ice: block
    garnishes: [lime-twist]

- id: wisconsin-old-fashioned
  name: Wisconsin Old Fashioned
  aliases: [Brandy Old Fashioned]
  sourceId: traditional
  tags: [Regional, Fruity, Sweet, Classic]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: brandy, amount: 60, unit: ml }
    - { name: lemon-lime soda, amount: 45, unit: ml }
    - { name: orange, amount: 2, unit: slice, note: Half wheels }
    - { name: maraschino cherries, amount: 10, unit: g, note: The bright red kind }
    - { name: sugar cube, amount: 4, unit: g }
    - { name: Angostura bitters, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
  steps:
    - Put the sugar cube, the bitters and half the orange and cherries in a sturdy rocks glass.
    - Muddle to a rough slush, pressing on the flesh of the fruit and avoiding the rind.
    - Add the brandy, fill with ice and top with the lemon-lime soda.
    - Give it one turn with a spoon and skewer the remaining orange and cherries on top.
  servingTip: Have it supper-club style, with a relish tray before the Friday fish fry.
  info: In Wisconsin an Old Fashioned means brandy unless you say otherwise. This is the one ordered "sweet"; "sour" gets grapefruit soda, and "press" splits lemon-lime soda with soda water.
  illustrationSpec:
    colors: ['#EDA35A', '#CC5630']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, cherry]
    inclusions: [orange]
    effects: [bubbles]

- id: toronto
  name: Toronto
  sourceId: traditional
  tags: [Spirit-forward, Classic, Bitter, After dinner]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: fernet, amount: 7.5, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Measure the fernet and simple syrup into a mixing glass, then add the rye and bitters.
    - Stir with ice for 30 seconds, until the menthol smell recedes behind the whiskey.
    - Strain into a chilled Nick and Nora glass and garnish with the orange twist.
  servingTip: It follows a steak or braised short ribs better than most desserts would.
  info: Robert Vermeire noted in 1922 that Torontonians were fond of this mixture. Fernet acts like an outsize dose of bitters, leaving a dark, cooling finish. Canadian whisky makes a gentler version.
  illustrationSpec:
    colors: ['#B86E30', '#753815']
    texture: clear
    garnishes: [orange-twist]

- id: revolver
  name: Revolver
  sourceId: traditional
  tags: [Spirit-forward, Modern classic, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: bourbon, amount: 60, unit: ml }
    - { name: coffee liqueur, amount: 15, unit: ml }
    - { name: orange bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Peel, to garnish', isOptional: true }
  steps:
    - Pour the bourbon, coffee liqueur and orange bitters into a mixing glass and stir with ice for 30 seconds.
    - Strain into a chilled coupe.
    - Cut a thick disk of orange peel and fold it sharply over the drink, until you see oil shining on the surface.
  servingTip: Serve it when the coffee would arrive, with pecan pie if there is any.
  info: Jon Santer built this in San Francisco in the early 2000s around a spicy, high-rye bourbon. Coffee liqueur plays the part of vermouth in a Manhattan, and bars usually flame the peel for a toasted aroma.
  illustrationSpec:
    colors: ['#A15A28', '#5A2A12']
    texture: clear
    garnishes: [orange-twist]

- id: corn-n-oil
  name: Corn 'n' Oil
  aliases: [Corn and Oil]
  sourceId: traditional
  tags: [Spirit-forward, Regional, Spiced]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: aged rum, amount: 60, unit: ml, note: From Barbados if possible }
    - { name: falernum, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to squeeze', isOptional: true }
  steps:
    - Pour the falernum and rum into a rocks glass and fill it with ice.
    - Stir for 15 seconds, then dash the bitters over the top so that they spread in a dark slick.
    - Taste, and squeeze in as much of the lime wedge as the sweetness calls for.
  servingTip: Salt fish cakes with pepper sauce are the rum-shop snack to have with it.
  info: There is neither corn nor oil in this Barbadian pairing of the island's rum with its clove and lime liqueur. Many American bars use blackstrap rum, which is inkier and more bitter than the local way.
  illustrationSpec:
    colors: ['#8E3E1A', '#C9802F', '#D99A45']
    texture: clear
    ice: cubed
    garnishes: [lime-wedge]

- id: japanese-cocktail
  name: Japanese Cocktail
  sourceId: traditional
  tags: [Spirit-forward, Classic, Nutty, After dinner]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cognac, amount: 60, unit: ml }
    - { name: orgeat, amount: 15, unit: ml }
    - { name: aromatic bitters, amount: 3, unit: dash }
    - { name: lemon, amount: 2, unit: piece, note: Strips of peel }
    - { name: ice, unit: to_taste }
  steps:
    - Press half the lemon peel into the orgeat and bitters in a mixing glass to release its oil.
    - Add the cognac and ice and stir for 30 seconds. The almond syrup will leave it cloudy.
    - Strain into a cold Nick and Nora glass and twist the remaining peel over it.
  servingTip: Pair it with a pear tart or madeleines at the end of a meal.
  info: Jerry Thomas published it in 1862, two years after Japan's first diplomatic mission visited New York, though nothing in it is Japanese. It shows off an orgeat made from real almonds, which also makes it unsuitable for anyone with a nut allergy.
  illustrationSpec:
    colors: ['#E8BC7E', '#C88742']
    texture: cloudy
    garnishes: [lemon-twist]

- id: improved-whiskey-cocktail
  name: Improved Whiskey Cocktail
  sourceId: traditional
  tags: [Spirit-forward, Classic, Herbal]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: maraschino liqueur, amount: 1, unit: tsp }
    - { name: absinthe, amount: 1, unit: dash }
    - { name: simple syrup, amount: 1, unit: tsp }
    - { name: aromatic bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Work from smallest to largest, adding the absinthe, bitters, maraschino liqueur, simple syrup and rye to a mixing glass.
    - Stir with ice for 25 seconds, until no single seasoning stands out.
    - Strain over one large piece of ice in a rocks glass and express the lemon twist above it.
  servingTip: Pour it next to a plain Old Fashioned and let guests decide whether the name is fair.
  info: In the 1870s, "improved" was bar language for a plain cocktail dressed up with maraschino and absinthe. The same treatment works on brandy or genever.
  illustrationSpec:
    colors: ['#E6A04A', '#BA6424']
    texture: clear
    ice: block
    garnishes: [lemon-twist]

- id: monte-carlo
  name: Monte Carlo
  sourceId: traditional
  tags: [Spirit-forward, Classic, Herbal, Winter]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: Bénédictine, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Build the bitters, Bénédictine and rye directly in a rocks glass.
    - Add ice and stir for 35 seconds, longer than for an Old Fashioned, because the sweetener is as strong as a spirit.
    - Slide the lemon twist down the side of the glass.
  servingTip: Keep it in mind for a winter card game, with candied walnuts on the table.
  info: Bénédictine stands in for sugar and brings honey, saffron and herbs with it. David Embury included the drink in his 1948 book, and it needs no syrup or juice, so it travels well in a flask.
  illustrationSpec:
    colors: ['#DF9A3E', '#AE5F1E']
    texture: clear
    ice: block
    garnishes: [lemon-twist]

- id: b-and-b
  name: B&B
  aliases: [Brandy and Bénédictine]
  sourceId: traditional
  tags: [Spirit-forward, After dinner, Classic, Herbal]
  glass: Small glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: brandy, amount: 30, unit: ml }
    - { name: Bénédictine, amount: 30, unit: ml }
  steps:
    - Pour the Bénédictine into a snifter or other small glass at room temperature.
    - Run the brandy gently over the back of a spoon, so that it rests on the heavier liqueur.
    - Cup the glass in your palm for 1 minute to wake the aroma, then sip through the layers or swirl them together.
  servingTip: Serve it neat once the table is cleared, and offer a single ice cube to anyone who finds it hot.
  info: Brandy dries out the liqueur without hiding its herbs. The pairing was so popular in the 1930s that the makers of Bénédictine began to bottle it, but mixing your own lets you choose a better brandy.
  illustrationSpec:
    colors: ['#C6772A', '#E0A53C']
    isLayered: true
    texture: clear
