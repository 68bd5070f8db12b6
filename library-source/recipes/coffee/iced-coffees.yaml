- id: iced-coffee
  name: Iced Coffee
  sourceId: traditional
  tags: [Iced, Brewed, Classic, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: coffee, amount: 180, unit: ml, note: 'Hot, brewed extra strong' }
    - { name: milk, amount: 45, unit: ml, isOptional: true }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the sugar into the coffee while it is hot, since it will lie undissolved in a cold glass.
    - Stand the coffee in a metal pitcher in a bowl of cold tap water for 15 minutes, until no longer warm.
    - Pack a tumbler to the top with ice and pour the coffee over it.
    - Add the milk and let it curl down through the cubes before you stir.
  servingTip: Freeze leftover coffee in a tray and use those cubes, and the last sip will be as strong as the first.
  info: Brewing hot and chilling fast keeps a brightness that cold brew lacks. Use half again as much ground coffee as usual, to allow for the melting ice.
  illustrationSpec:
    colors: ['#C2925F', '#5E3318']
    texture: cloudy
    ice: cubed
    effects: [straw]

- id: iced-latte
  name: Iced Latte
  sourceId: traditional
  tags: [Iced, Latte, Espresso, Classic]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: milk, amount: 180, unit: ml, note: Cold }
    - { name: simple syrup, amount: 10, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Shake the milk and simple syrup in a closed jar for 10 seconds to give them a little body.
    - Pour into a glass filled with ice.
    - Pull the espresso and pour it slowly onto the top cube, so that it spreads out and marbles downward.
  servingTip: Admire the swirl, then stir well, or the straw will bring up plain milk.
  info: With the milk going in first, the hot shot is chilled before it can melt much ice. Cold milk tastes less sweet than steamed, so even people who skip sugar in a hot latte may want the syrup.
  illustrationSpec:
    colors: ['#8F5A2E', '#D3AC7E', '#F5EADA']
    texture: creamy
    ice: cubed
    effects: [straw]

- id: iced-americano
  name: Iced Americano
  sourceId: traditional
  tags: [Iced, Espresso, Refreshing]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: water, amount: 150, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Fill a tall glass with ice and add the water.
    - Pull the espresso and pour it over the top.
    - Stir for 10 seconds, until the glass fogs. For a cleaner taste, spoon off the crema, which turns harsh when cold.
  servingTip: It clears the palate after a spicy or greasy lunch.
  info: In South Korea this is the default coffee order, even in the depths of winter. There is no milk or sugar to hide behind, so use beans you would enjoy as straight espresso.
  illustrationSpec:
    colors: ['#8A4C1F', '#3A1B0B']
    texture: clear
    ice: cubed
    effects: [straw]

- id: iced-mocha
  name: Iced Mocha
  sourceId: traditional
  tags: [Iced, Chocolate, Latte, Sweet]
  glass: Pint
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: chocolate syrup, amount: 30, unit: ml, note: Plus more for drizzling }
    - { name: milk, amount: 180, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
  steps:
    - Stir the chocolate syrup into the hot espresso in a small pitcher until completely smooth.
    - Add the milk and stir again.
    - Pour into a large glass of ice, leaving space at the top.
    - Swirl on the whipped cream and streak it with more syrup.
  servingTip: Make it the afternoon treat on a day too hot for cake.
  info: Syrup does better than real chocolate here, because cocoa butter sets into grit as soon as it meets ice. Even syrup sinks in cold milk, so it must go into the hot coffee first.
  illustrationSpec:
    colors: ['#B0805A', '#5C3320']
    texture: creamy
    ice: cubed
    topping: whipped-cream
    drizzle: chocolate
    effects: [straw]

- id: iced-caramel-latte
  name: Iced Caramel Latte
  sourceId: traditional
  tags: [Iced, Latte, Sweet, Espresso]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: caramel sauce, amount: 2, unit: tbsp }
    - { name: milk, amount: 180, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Run a little of the caramel sauce around the inside of a glass, turning it as you go, and fill with ice.
    - Melt most of the remaining caramel in the fresh espresso, stirring for 15 seconds.
    - Froth the milk briefly with a handheld frother and pour it into the glass, followed by the coffee.
    - Trail the last of the sauce over the foam.
  servingTip: Use a sturdy straw that can scrape the caramel from the sides.
  info: Sauce made with butter and cream gives a real toffee flavor that clear caramel syrup only hints at. If it is stiff from the refrigerator, stand the jar in warm water until it runs.
  illustrationSpec:
    colors: ['#E3C195', '#B9772F']
    texture: creamy
    ice: cubed
    topping: foam
    drizzle: caramel
    effects: [straw]

- id: japanese-iced-coffee
  name: Japanese Iced Coffee
  aliases: [Flash Brew, Iced Pour-Over]
  sourceId: traditional
  tags: [Iced, Brewed, Refreshing, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: ground coffee, amount: 20, unit: g, note: Medium-fine grind }
    - { name: hot water, amount: 180, unit: ml }
    - { name: ice, amount: 120, unit: g, note: Plus more for the glass }
  steps:
    - Weigh the ice into a heatproof carafe and set a dripper on top, with a rinsed filter and the ground coffee.
    - Soak the grounds with a little of the hot water, at 96°C (205°F), and wait 45 seconds.
    - Add the rest in small pulses over 2 minutes, so that the coffee falls onto the ice drop by drop.
    - Swirl the carafe until the ice has all but gone, then pour over fresh cubes.
  servingTip: Make it with a fruity light roast and leave out the milk.
  info: Part of the brewing water is simply replaced by ice, so the coffee ends up cold at exactly normal strength. Chilling it instantly preserves the floral and citrus aromas that only hot water extracts.
  illustrationSpec:
    colors: ['#A85C24', '#55260E']
    texture: clear
    ice: cubed

- id: vanilla-sweet-cream-cold-brew
  name: Vanilla Sweet Cream Cold Brew
  sourceId: traditional
  tags: [Iced, Brewed, Creamy, Sweet]
  glass: Can glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cold brew coffee, amount: 240, unit: ml }
    - { name: heavy cream, amount: 30, unit: ml }
    - { name: vanilla syrup, amount: 15, unit: ml }
    - { name: milk, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the cream, milk and vanilla syrup in a small pitcher without whipping them; the mixture needs to stay pourable.
    - Pour the cold brew over ice, stopping well short of the rim.
    - Add the sweet cream in one thin stream and let it sink in ribbons.
  servingTip: Mix several days' worth of the cream in a jar, and the morning glass takes under a minute.
  info: A small amount of rich cream softens cold brew without watering it down as a lot of milk would. The drink should still taste mostly of coffee, with vanilla ice cream in the background.
  illustrationSpec:
    colors: ['#EFDDC0', '#A87444', '#3F1F0D']
    texture: creamy
    ice: cubed
    effects: [straw]

- id: salted-caramel-cold-foam-cold-brew
  name: Salted Caramel Cold Foam Cold Brew
  sourceId: traditional
  tags: [Iced, Brewed, Creamy, Sweet]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: cold brew coffee, amount: 240, unit: ml }
    - { name: caramel sauce, amount: 4, unit: tsp, note: At room temperature }
    - { name: heavy cream, amount: 45, unit: ml }
    - { name: milk, amount: 22.5, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - In a narrow cup, loosen most of the caramel sauce with the milk, then add the cream and a good pinch of salt.
    - Whip with a handheld frother for 20 to 30 seconds, until it has the thickness of a melted milkshake.
    - Fill a glass with ice and the cold brew, then pour the foam on gently so that it floats.
    - Thread the rest of the caramel across the top.
  servingTip: Skip the straw and sip from the rim, so that the unsweetened coffee comes through the salty foam.
  info: All the sweetness is in the topping, which makes each mouthful a contrast. If you whip it too far and it sits in a lump, stir in a dribble of milk.
  illustrationSpec:
    colors: ['#7A451F', '#30170A']
    texture: clear
    ice: cubed
    topping: cream
    toppingColor: '#F2DDB8'
    drizzle: caramel

- id: brown-sugar-shaken-espresso
  name: Brown Sugar Shaken Espresso
  sourceId: traditional
  tags: [Iced, Espresso, Plant-based, Spiced]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: brown sugar, amount: 1, unit: tbsp }
    - { name: oat milk, amount: 90, unit: ml, note: Cold }
    - { name: ground cinnamon, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - Put the brown sugar and a pinch of cinnamon in a cocktail shaker and dissolve them in the hot espresso.
    - Add a full glass of ice before closing the lid, as hot liquid alone would blow it off.
    - Shake hard for 15 seconds, then tip everything, cubes included, into the glass.
    - Pour the oat milk through the froth.
  servingTip: Start drinking while the froth is still high; a cinnamon roll would not be out of place.
  info: Shaking fills the coffee with air, so it feels light and creamy with half the milk of an iced latte. A blond or medium roast lets the molasses in the sugar come forward.
  illustrationSpec:
    colors: ['#D8B283', '#8A5226']
    texture: creamy
    ice: cubed
    topping: foam
    toppingColor: '#E4C59A'
    dusting: cinnamon
    effects: [straw]

- id: espresso-tonic
  name: Espresso Tonic
  aliases: [Coffee Tonic]
  sourceId: traditional
  tags: [Iced, Espresso, Sparkling, Bitter, Modern classic]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: tonic water, amount: 150, unit: ml, note: Well chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Pull the espresso, stir the crema away and let it cool for 2 minutes.
    - Fill a highball with ice and add the tonic, leaving plenty of headroom.
    - Dribble the coffee over the back of a spoon. Poured fast, it makes the tonic foam over the rim.
    - Tuck the orange slice down one side.
  servingTip: Offer it in the late afternoon to someone who would otherwise have a gin and tonic.
  info: This Scandinavian café invention tastes surprisingly like grapefruit soda. It needs a bright, light-roasted coffee, since a dark roast on top of quinine is bitterness twice over.
  illustrationSpec:
    colors: ['#4A240F', '#B9772F', '#F5EDD6']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]
    effects: [bubbles]

- id: caffe-shakerato
  name: Caffè Shakerato
  aliases: [Shakerato]
  sourceId: traditional
  tags: [Iced, Espresso, Summer, After dinner]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml, note: Freshly pulled }
    - { name: simple syrup, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: coffee beans, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Have a stemmed glass chilling in the freezer and a shaker loaded with large, hard ice.
    - Add the simple syrup and the espresso, straight from the machine.
    - Shake as fiercely as you can for 15 seconds, until the rattle turns soft.
    - Strain into the glass, jiggling out all the foam, and rest the coffee beans on it.
  servingTip: Italian bars serve it through the summer, and it is worth sitting down at a table for.
  info: The creamy head contains no dairy, only coffee, sugar and air. Fresh beans and a shot that has not been left standing give the thickest one.
  illustrationSpec:
    colors: ['#7A4620', '#33190B']
    texture: cloudy
    topping: foam
    toppingColor: '#DDB786'
    garnishes: [coffee-beans]

- id: greek-frappe
  name: Greek Frappé
  aliases: [Café Frappé]
  sourceId: traditional
  tags: [Iced, Regional, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: instant coffee, amount: 2, unit: tsp, note: Spray-dried }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
    - { name: water, amount: 180, unit: ml, note: Cold }
    - { name: evaporated milk, amount: 30, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Put the instant coffee and sugar in a tall glass with barely enough of the water to cover them.
    - Buzz with a handheld frother for 30 seconds, until it is all stiff, beige foam with no liquid below.
    - Drop in the ice and pour the remaining water down the side, lifting the foam to the rim.
    - Add the evaporated milk if you want it, and a straw.
  servingTip: Make it last an hour in the shade, with a glass of cold water and a backgammon board.
  info: The Greek frappé is dated to a trade fair in Thessaloniki in 1957. This one is metrios, or medium sweet; leave out the sugar for sketos, or double it for glykos.
  illustrationSpec:
    colors: ['#D6AE7A', '#6B3C1A', '#4A2610']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#DDB98A'
    effects: [straw]

- id: freddo-espresso
  name: Freddo Espresso
  sourceId: traditional
  tags: [Iced, Espresso, Regional, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Pull the espresso onto the sugar in a tall metal cup and stir.
    - Add a couple of ice cubes and spin with a drink mixer or a strong frother for 15 seconds, until cold and creamy.
    - Hold back the spent cubes and pour into a short glass heaped with new ice.
  servingTip: Sip it through a short straw and take your time, since it is meant to lengthen as the ice melts.
  info: Since the 1990s the freddo has overtaken the frappé as Greece's everyday coffee. It stays on the rocks, unlike an Italian shakerato, and the mixer gives it a finer, tighter foam.
  illustrationSpec:
    colors: ['#7F4A22', '#31180A']
    texture: cloudy
    ice: cubed
    topping: crema
    effects: [straw]

- id: freddo-cappuccino
  name: Freddo Cappuccino
  aliases: [Iced Cappuccino]
  sourceId: traditional
  tags: [Iced, Espresso, Regional, Creamy]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: low-fat milk, amount: 90, unit: ml, note: Very cold }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Whip the milk with an electric frother for about 1 minute, until it looks like soft meringue, and let it stand to tighten.
    - Sweeten the hot espresso with the sugar, then froth it with a few ice cubes for 10 seconds.
    - Strain into a glass two-thirds full of ice.
    - Spoon the milk foam on in a deep, level layer and dust with cinnamon.
  servingTip: Have it for breakfast the Athenian way, with a sesame koulouri.
  info: Greeks call the cold foam afrogala. Low-fat milk matters, because in the cold it whips far stiffer than whole milk and keeps the line between white and black sharp.
  illustrationSpec:
    colors: ['#FAF3E6', '#5A3015', '#3B1D0C']
    isLayered: true
    texture: creamy
    ice: cubed
    topping: foam
    dusting: cinnamon
    effects: [straw]

- id: dalgona-coffee
  name: Dalgona Coffee
  aliases: [Whipped Coffee]
  sourceId: traditional
  tags: [Iced, Sweet, Creamy, Modern classic]
  glass: Tumbler
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: instant coffee, amount: 2, unit: tbsp }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: milk, amount: 400, unit: ml, note: Cold }
    - { name: hot water, amount: 2, unit: tbsp }
    - { name: ice, unit: to_taste }
  steps:
    - Dissolve the instant coffee and sugar in the hot water in a deep bowl.
    - Beat with an electric mixer for about 3 minutes, until it is the color of peanut butter and holds a peak. By hand it takes three times as long.
    - Divide the ice and milk among the glasses.
    - Heap the whipped coffee on top and twist the spoon to leave a curl.
  servingTip: Stir it thoroughly before drinking, because the foam alone is fiercely bitter.
  info: Koreans named it after a honeycomb candy of the same color, and it went around the world in 2020, though India and Pakistan had long beaten coffee this way. Only instant coffee will whip, and it needs the sugar to stay up.
  illustrationSpec:
    colors: ['#C07F38', '#FAF4E8', '#F6EEDF']
    isLayered: true
    texture: creamy
    ice: cubed
    topping: cream
    toppingColor: '#C98A42'
    effects: [straw]

- id: mazagran
  name: Mazagran
  aliases: [Portuguese Iced Coffee]
  sourceId: traditional
  tags: [Iced, Citrus, Regional, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: coffee, amount: 150, unit: ml, note: 'Hot, strong' }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Dissolve the sugar in the coffee and let it cool for 10 minutes.
    - Add the lemon juice and taste; it should be as sweet and sharp as lemonade.
    - Layer ice and the lemon slices in a tall glass, pour in the coffee and stir until cold.
    - Plant the mint on top.
  servingTip: Drink it on a hot afternoon with a pastel de nata.
  info: The name comes from a town in Algeria, but the version with lemon belongs to Portugal. It tastes more like a bold iced tea than you would expect, and milk would curdle in it.
  illustrationSpec:
    colors: ['#B06A28', '#5C2C10']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel, mint]
    inclusions: [lemon]
    effects: [straw]

- id: orange-espresso
  name: Orange Espresso
  aliases: [Bumble Coffee]
  sourceId: traditional
  tags: [Iced, Espresso, Citrus, Brunch]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: orange juice, amount: 150, unit: ml, note: 'Cold, without pulp' }
    - { name: brown sugar syrup, amount: 7.5, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Taste the orange juice, and stir in the brown sugar syrup unless it is very sweet.
    - Pour it into a glass with enough ice to break the surface.
    - Ease the espresso onto the ice so that it floats in a dark stripe.
    - Fix the orange slice to the rim.
  servingTip: It puts the two breakfast drinks in one glass; mix the stripes just before the first sip.
  info: The yellow and brown bands earned it the name bumble. With sweet juice and a chocolaty roast it recalls a chocolate orange, whereas an acidic coffee makes it sour.
  illustrationSpec:
    colors: ['#4E2711', '#F59E1F', '#FBB632']
    isLayered: true
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [straw]

- id: new-orleans-iced-coffee
  name: New Orleans Iced Coffee
  aliases: [Chicory Cold Brew]
  sourceId: traditional
  tags: [Iced, Brewed, Regional, Make ahead, Creamy]
  glass: Jar
  servings: 4
  prepMinutes: 600
  ingredients:
    - { name: dark roast ground coffee, amount: 120, unit: g, note: Coarse grind }
    - { name: roasted chicory, amount: 15, unit: g }
    - { name: whole milk, amount: 520, unit: ml, note: Cold }
    - { name: water, amount: 720, unit: ml }
    - { name: simple syrup, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Mix the ground coffee and chicory in a jar, add the water and stir it into a thick slurry.
    - Cover and leave in the refrigerator for 16 hours.
    - Strain through a sieve lined with damp cheesecloth, then sweeten the inky concentrate with the simple syrup.
    - For each glass, pour equal parts concentrate and milk over ice and stir.
  servingTip: A pecan praline is the right thing to nibble with it.
  info: New Orleans stretched its coffee with chicory root through nineteenth-century shortages and kept the habit for the taste. It adds a woody, burnt-sugar depth that holds up under a lot of milk. Start a day ahead to allow for the 16-hour steep.
  illustrationSpec:
    colors: ['#D0A77A', '#96633A']
    texture: creamy
    ice: cubed
    effects: [straw]

- id: caramel-frappe
  name: Caramel Frappé
  aliases: [Caramel Frappuccino]
  sourceId: traditional
  tags: [Frozen, Iced, Sweet, Dessert]
  glass: Pint
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: caramel sauce, amount: 3, unit: tbsp, note: Plus more for drizzling }
    - { name: whole milk, amount: 120, unit: ml, note: Cold }
    - { name: ice, amount: 200, unit: g }
    - { name: whipped cream, amount: 30, unit: g, note: To top, isOptional: true }
  steps:
    - Melt the caramel sauce into the espresso and chill it in the freezer for 10 minutes.
    - Pour into a blender with the milk, add the ice and pulse until the big pieces are broken.
    - Blend on high for 20 seconds, stopping once the rattling ends, since longer blending melts it.
    - Pour into a large glass, add a tall swirl of whipped cream and lace it with more caramel.
  servingTip: Give it a wide straw and stir now and then, or you will be left with a glass of plain snow.
  info: Coffee chains use a thickener to keep blended drinks from separating. At home, thick sauce and whole milk do most of that job, as long as the coffee is cold when it goes in.
  illustrationSpec:
    colors: ['#E4C08E', '#C48E4E']
    texture: frozen
    topping: whipped-cream
    drizzle: caramel
    effects: [straw]

- id: java-chip-frappe
  name: Java Chip Frappé
  aliases: [Java Chip Frappuccino]
  sourceId: traditional
  tags: [Frozen, Iced, Chocolate, Dessert]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml, note: Chilled }
    - { name: chocolate chips, amount: 25, unit: g }
    - { name: chocolate syrup, amount: 37.5, unit: ml, note: Plus more for drizzling }
    - { name: milk, amount: 120, unit: ml, note: Cold }
    - { name: ice, amount: 190, unit: g }
    - { name: whipped cream, amount: 30, unit: g, note: To top, isOptional: true }
  steps:
    - Blend the espresso, milk, chocolate syrup and ice for 25 seconds, to a fine slush.
    - Add the chocolate chips and pulse five or six times, until they are flecks small enough for a straw.
    - Scrape into a tall glass, including the chocolate that gathers around the blades.
    - Finish with the whipped cream and a scribble of syrup.
  servingTip: Have a long spoon ready for the crunchy bits at the bottom.
  info: The chips go in last so that there is still something to chew; leave them out and you have a plain mocha frappé. Mini chips or a chopped bar are kinder to a small blender.
  illustrationSpec:
    colors: ['#A67B58', '#6F462C']
    texture: speckled
    topping: whipped-cream
    drizzle: chocolate
    effects: [straw]

- id: eiskaffee
  name: Eiskaffee
  aliases: [German Iced Coffee]
  sourceId: traditional
  tags: [Iced, Dessert, Regional, Creamy, Summer]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 125
  ingredients:
    - { name: coffee, amount: 200, unit: ml, note: Strong }
    - { name: vanilla ice cream, amount: 120, unit: g }
    - { name: whipped cream, amount: 30, unit: g }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
    - { name: dark chocolate, unit: to_taste, note: 'Shaved, to garnish', isOptional: true }
  steps:
    - Sweeten the coffee lightly with the sugar, cover it and refrigerate for 2 hours, until fully cold.
    - Stack scoops of the ice cream in a tall sundae glass.
    - Pour the cold coffee down the side until the ice cream begins to lift.
    - Pipe the whipped cream over it and scatter with the chocolate shavings.
  servingTip: It comes with a straw, a long spoon and a rolled wafer, ideally on a café terrace.
  info: Eis means ice cream as well as ice, so travelers who order this in Germany or Austria expecting cubes get a sundae. It is never blended; the ice cream slowly turns the black coffee milky.
  illustrationSpec:
    colors: ['#E9D2A8', '#8A562A', '#4A2610']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    effects: [straw]

- id: caffe-leccese
  name: Caffè Leccese
  aliases: [Caffè Salentino]
  sourceId: traditional
  tags: [Iced, Espresso, Nutty, Regional]
  glass: Small glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: orgeat, amount: 22.5, unit: ml, note: Or Italian almond milk syrup }
    - { name: ice, unit: to_taste, note: Large cubes }
  steps:
    - Put a few big cubes of ice in a small glass and pour the orgeat over them.
    - Brew the espresso into its own cup and leave it unsweetened.
    - Tip the coffee over the ice, where it will sit above the white syrup, and stir just before drinking.
  servingTip: In Lecce it goes with a warm, custard-filled pasticciotto.
  info: This is the summer coffee of Salento, the heel of Italy. The local latte di mandorla is a thick, sweet almond syrup, and almond milk from a carton is no substitute for it.
  illustrationSpec:
    colors: ['#4F2913', '#7C4A24', '#F3E8D3']
    isLayered: true
    texture: cloudy
    ice: cubed

- id: dirty-coffee
  name: Dirty Coffee
  sourceId: traditional
  tags: [Espresso, Iced, Creamy, Modern classic]
  glass: Small glass
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: espresso, amount: 30, unit: ml, note: Pulled as a ristretto }
    - { name: whole milk, amount: 105, unit: ml, note: Cold }
    - { name: heavy cream, amount: 15, unit: ml }
  steps:
    - Stir the milk and cream in a small tempered glass and put it in the freezer for 15 minutes.
    - Hold the glass right up under the spouts, so that the coffee has almost no distance to fall.
    - Pull the espresso directly onto the milk. It should pool on top and bleed down the sides in streaks.
  servingTip: Drink it immediately in three or four gulps, with no straw and no stirring.
  info: Popular in the cafés of Tokyo, Bangkok and Shanghai, a dirty is hot and bitter on the lips and cold and sweet just behind. There are no cubes to thin it, so the milk has to be close to freezing.
  illustrationSpec:
    colors: ['#6A3818', '#D0A878', '#FAF3E6']
    texture: creamy
    topping: crema

- id: pumpkin-cream-cold-brew
  name: Pumpkin Cream Cold Brew
  sourceId: traditional
  tags: [Iced, Fall, Brewed, Spiced, Creamy]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: cold brew coffee, amount: 240, unit: ml }
    - { name: pumpkin purée, amount: 1, unit: tbsp }
    - { name: heavy cream, amount: 60, unit: ml, note: Cold }
    - { name: vanilla syrup, amount: 22.5, unit: ml }
    - { name: pumpkin pie spice, amount: 0.25, unit: tsp }
    - { name: ice, unit: to_taste }
  steps:
    - Put the cream, pumpkin purée, half the vanilla syrup and most of the pumpkin pie spice in a jar.
    - Close it and shake for 30 seconds, until the sloshing goes quiet and the cream coats the glass.
    - Stir the other half of the syrup into the cold brew and add ice.
    - Float the orange cream on top and sprinkle it with the spice you kept back.
  servingTip: This is for September days that look like fall and still feel like summer.
  info: Lighter on sugar than a pumpkin spice latte, it keeps the coffee in the foreground. Canned purée works better than homemade, which is often too wet to let the cream thicken.
  illustrationSpec:
    colors: ['#A2622A', '#35190A']
    texture: cloudy
    ice: cubed
    topping: cream
    toppingColor: '#F3C283'
    dusting: cinnamon

- id: coconut-water-americano
  name: Coconut Water Americano
  aliases: [Coconut Americano]
  sourceId: traditional
  tags: [Iced, Espresso, Tropical, Plant-based, Refreshing]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: coconut water, amount: 200, unit: ml, note: 'Unsweetened, chilled' }
    - { name: ice, unit: to_taste }
  steps:
    - Pour the coconut water into a tall glass of ice.
    - Whip the espresso in a cup with a handheld frother for 20 seconds, until pale and foamy.
    - Slide it onto the coconut water, where it will hang like a cloud, and stir when you are ready to drink.
  servingTip: Reach for it on humid days when the thought of milk is too heavy.
  info: Cafés in Thailand and China pour this all summer. Coconut water lends a light, slightly salty sweetness that rounds off the coffee, and the refrigerated kind tastes much fresher than canned.
  illustrationSpec:
    colors: ['#5E3115', '#C08A4A', '#F4F0E0']
    texture: clear
    ice: cubed
    topping: crema
    effects: [straw]

- id: granita-di-caffe
  name: Granita di Caffè
  aliases: [Coffee Granita]
  sourceId: traditional
  tags: [Frozen, Iced, Regional, Dessert, Make ahead]
  glass: Wine glass
  servings: 4
  prepMinutes: 220
  ingredients:
    - { name: espresso, amount: 240, unit: ml, note: Or moka pot coffee }
    - { name: sugar, amount: 100, unit: g }
    - { name: whipped cream, amount: 120, unit: g }
    - { name: water, amount: 260, unit: ml, note: Cold }
    - { name: coffee beans, amount: 12, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the sugar into the hot espresso until it disappears, then add the water.
    - Pour into a shallow metal pan and freeze for 1 hour, until crystals form around the edge.
    - Mash the frozen edges into the middle with a fork. Repeat every 30 minutes, four or five times, until it is all soft, wet snow.
    - Spoon into chilled glasses and cover with the whipped cream and a few coffee beans.
  servingTip: In Messina this is a summer breakfast, scooped up with pieces of warm brioche.
  info: Sicilian granita should be fine and nearly drinkable, not dry and crunchy. The sugar controls that texture, so do not cut it; if the pan freezes solid, thaw it a little and pulse it in a food processor.
  illustrationSpec:
    colors: ['#7D4722', '#40200E']
    texture: frozen
    topping: whipped-cream
    garnishes: [coffee-beans]
