- id: frose
  name: Frosé
  aliases: [Frozen Rosé]
  sourceId: traditional
  tags: [Frozen, Berry, Summer, Modern classic, Make ahead]
  glass: Wine glass
  servings: 5
  prepMinutes: 400
  ingredients:
    - { name: rosé wine, amount: 750, unit: ml, note: Dry and deeply colored }
    - { name: strawberries, amount: 250, unit: g, note: 'Hulled, plus more to garnish' }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: sugar, amount: 70, unit: g }
  steps:
    - Pour the rosé into a shallow pan and freeze for 6 hours. It will set to soft flakes rather than a solid block.
    - Meanwhile, slice the strawberries, toss them with the sugar and lemon juice and keep them in the refrigerator.
    - Purée the berries with their syrup, then scrape in the frozen wine and blend for 15 seconds.
    - Return the mixture to the freezer for 25 minutes, until it mounds on a spoon.
    - Stir, spoon into chilled glasses and put a strawberry on each rim.
  servingTip: Serve it in the shade by the pool, and keep seconds in the freezer rather than on the table.
  info: Frosé swept New York in the summer of 2016. Freezing the wine itself means no ice to water it down, but cold mutes both flavor and color, so pick the boldest bottle on the shelf.
  illustrationSpec:
    colors: ['#FBB0B8', '#F26F86']
    texture: frozen
    garnishes: [strawberry]
    effects: [straw]

- id: bourbon-slush
  name: Bourbon Slush
  sourceId: traditional
  tags: [Frozen, Citrus, Make ahead, Regional, Holiday]
  glass: Rocks
  servings: 12
  prepMinutes: 520
  ingredients:
    - { name: bourbon, amount: 420, unit: ml }
    - { name: black tea, amount: 8, unit: g }
    - { name: orange juice, amount: 600, unit: ml }
    - { name: lemon juice, amount: 210, unit: ml }
    - { name: sugar, amount: 220, unit: g }
    - { name: hot water, amount: 720, unit: ml }
    - { name: ginger ale, amount: 480, unit: ml, note: Chilled }
    - { name: mint, amount: 12, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
    - { name: maraschino cherries, amount: 12, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Brew the tea in the hot water for 5 minutes, strain it into a wide freezer tub and stir in the sugar.
    - Cool for 20 minutes, then add the orange juice, lemon juice and bourbon.
    - Cover and freeze for at least 8 hours, stirring once partway so that the bourbon does not pool at the bottom.
    - Rake it into crystals with a fork and heap it in short glasses.
    - Splash ginger ale over each and garnish with mint and a cherry.
  servingTip: Bring out the tub on Derby Day or Christmas Eve, with spoons as well as straws.
  info: Families in Kentucky and the Midwest keep this in an old ice cream pail, often made from cans of frozen juice concentrate. The whiskey stops it from freezing hard, so it needs no blender and stays scoopable for two months.
  illustrationSpec:
    colors: ['#F8C977', '#E3963C']
    texture: frozen
    garnishes: [mint, cherry]
    effects: [straw]

- id: frozen-aperol-spritz
  name: Frozen Aperol Spritz
  sourceId: traditional
  tags: [Frozen, Spritz, Bitter, Aperitif, Summer]
  glass: Wine glass
  servings: 6
  prepMinutes: 310
  ingredients:
    - { name: Aperol, amount: 270, unit: ml }
    - { name: prosecco, amount: 450, unit: ml, note: Well chilled }
    - { name: orange juice, amount: 360, unit: ml }
    - { name: lemon juice, amount: 60, unit: ml }
    - { name: ice, amount: 300, unit: g }
    - { name: orange, amount: 6, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Mix the Aperol, orange juice and lemon juice in a loaf pan and freeze for 5 hours, until like soft sorbet.
    - Scoop it into a blender with the ice and a third of the prosecco, and let the fizz die down before you fit the lid.
    - Blend for 20 seconds, until no chips rattle, and divide among wine glasses.
    - Pour the remaining prosecco over the slush and add an orange wheel.
  servingTip: Bring it out at sunset with potato chips and green olives.
  info: A blender knocks every bubble out of prosecco, so most of it goes on at the end. Cold dulls sweetness and leaves the bitterness exposed, and the orange juice puts the two back in balance.
  illustrationSpec:
    colors: ['#FFA155', '#F7622A']
    texture: frozen
    garnishes: [orange-wheel]
    effects: [straw]

- id: frozen-peach-bellinis
  name: Frozen Peach Bellinis
  sourceId: traditional
  tags: [Frozen, Fruity, Brunch, Summer]
  glass: Coupe
  servings: 8
  prepMinutes: 12
  ingredients:
    - { name: peach, amount: 600, unit: g, note: 'Frozen slices, plus more to garnish' }
    - { name: prosecco, amount: 750, unit: ml, note: Well chilled }
    - { name: peach schnapps, amount: 90, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 45, unit: ml }
    - { name: raspberries, amount: 8, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Let the peaches sit in the blender for 5 minutes with the schnapps, lemon juice and syrup, to soften their edges.
    - Add half of the prosecco, wait for the foam to fall and blend for 45 seconds, until as smooth as sorbet.
    - Spoon into chilled coupes and pour the rest of the prosecco around each mound.
    - Top each with a raspberry and a peach slice.
  servingTip: Offer them with waffles at a summer brunch, or as a light dessert.
  info: The Venetian original depends on ripe white peaches, while this one works all year from a bag. Frozen fruit is usually packed firm and a little tart, and the schnapps restores its perfume.
  illustrationSpec:
    colors: ['#FED9A4', '#FBAE72']
    texture: frozen
    garnishes: [raspberry, peach]

- id: frozen-gin-and-tonic
  name: Frozen Gin and Tonic
  sourceId: traditional
  tags: [Frozen, Bitter, Citrus, Summer]
  glass: Highball
  servings: 4
  prepMinutes: 310
  ingredients:
    - { name: gin, amount: 180, unit: ml }
    - { name: tonic water, amount: 720, unit: ml, note: Not diet }
    - { name: lime juice, amount: 60, unit: ml }
    - { name: simple syrup, amount: 45, unit: ml }
    - { name: lime, amount: 1, unit: piece, note: Zest and wheels }
  steps:
    - Whisk the bubbles out of three quarters of the tonic and freeze it in cube trays for 5 hours. Chill the rest, capped.
    - Put the gin in the freezer at the same time.
    - Blend the tonic cubes with the gin, lime juice, syrup and a little grated lime zest for 30 seconds, until snowy.
    - Pour into cold glasses, loosen each with the reserved tonic and add a lime wheel.
  servingTip: Try it in a heat wave with fish and chips, or in tiny glasses between courses.
  info: Freezing the tonic means that the drink still tastes of quinine as it melts. Its sugar also keeps the crystals fine, so diet tonic comes out gritty. Choose a gin with plenty of juniper.
  illustrationSpec:
    colors: ['#F6FBEE', '#DCEEC8']
    texture: frozen
    garnishes: [lime-wheel]
    effects: [straw]

- id: jelly-shots
  name: Jelly Shots
  aliases: [Jello Shots]
  sourceId: traditional
  tags: [Shot, Sweet, Fruity, Make ahead]
  glass: Shot glass
  servings: 12
  prepMinutes: 250
  ingredients:
    - { name: flavored gelatin, amount: 85, unit: g, note: Cherry or any flavor you like }
    - { name: vodka, amount: 150, unit: ml }
    - { name: hot water, amount: 240, unit: ml, note: Just boiled }
    - { name: water, amount: 75, unit: ml, note: Cold }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: maraschino cherries, amount: 12, unit: piece, note: With stems, isOptional: true }
  steps:
    - Stir the gelatin into the hot water in a heatproof pitcher for 2 minutes, until a drop feels smooth between your fingers.
    - Add the cold water and lime juice, and then the vodka.
    - Arrange small cups on a tray, put a cherry in each with its stem up and fill them nearly to the top.
    - Refrigerate for 4 hours, until they hold firm when tilted.
  servingTip: Keep the tray cold and provide toothpicks for loosening the edges. Tell guests to chew, since a cherry swallowed whole can choke.
  info: More vodka makes them harsh and slow to set, and fresh pineapple or kiwi stops them from setting at all. They look exactly like a children's dessert, so label them and store them out of reach.
  illustrationSpec:
    colors: ['#F8495C', '#D3143A']
    texture: clear
    garnishes: [cherry]

- id: cherry-slushie
  name: Cherry Slushie
  sourceId: traditional
  tags: [Frozen, Zero proof, Fruity, Kid-friendly, Summer]
  glass: Can glass
  servings: 4
  prepMinutes: 7
  ingredients:
    - { name: cherries, amount: 300, unit: g, note: Pitted and frozen }
    - { name: tart cherry juice, amount: 360, unit: ml, note: Cold }
    - { name: sugar, amount: 70, unit: g }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: almond extract, amount: 0.125, unit: tsp, note: Alcohol-free }
    - { name: ice, amount: 450, unit: g }
  steps:
    - Run the blender with the cherry juice, sugar, lemon juice and almond extract for 20 seconds, to dissolve the sugar.
    - Check the cherries for stray pits, keep a few for the top and blend in the rest until the skins disappear.
    - Add the ice and pulse until it is finely crushed but still sparkles.
    - Pour into glasses and top each with a cherry.
  servingTip: Hand them out with salty popcorn at a backyard movie night.
  info: The red flavor from the convenience store machine is chemically close to almond, so a few drops of extract make real cherries taste more like the memory. Measure it carefully, since too much turns to marzipan.
  illustrationSpec:
    colors: ['#E23A55', '#A51234']
    texture: frozen
    garnishes: [cherry]
    effects: [straw]

- id: blue-raspberry-slushie
  name: Blue Raspberry Slushie
  sourceId: traditional
  tags: [Frozen, Zero proof, Sweet, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 5
  ingredients:
    - { name: blue raspberry syrup, amount: 180, unit: ml }
    - { name: lemon juice, amount: 45, unit: ml, note: Strained }
    - { name: soda water, amount: 240, unit: ml, note: Very cold }
    - { name: ice, amount: 700, unit: g }
    - { name: raspberries, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pulse the ice by itself in a blender until it looks like coarse snow.
    - Pour in the soda water, lemon juice and most of the syrup and blend for 20 seconds, until it folds over on itself.
    - Fill the glasses, streak the last of the syrup over the top and add a raspberry.
  servingTip: Take the birthday photos afterward, when every tongue is blue.
  info: The flavor was colored blue to tell it apart from cherry and strawberry, and no real berry will give you that shade. Lemon supplies the sour-candy edge that bottled syrup lacks on its own.
  illustrationSpec:
    colors: ['#62CDF7', '#1687E0']
    texture: frozen
    garnishes: [raspberry]
    effects: [straw]

- id: cola-slushie
  name: Cola Slushie
  sourceId: traditional
  tags: [Frozen, Zero proof, Soda, Sweet]
  glass: Pint
  servings: 4
  prepMinutes: 250
  ingredients:
    - { name: cola, amount: 1400, unit: ml, note: Full-sugar }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: maraschino cherries, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour two thirds of the cola into a shallow dish and freeze for 4 hours. Keep the rest sealed in the refrigerator.
    - Break the frozen slab into chunks and put them in a blender with the lime juice and half of the chilled cola.
    - Pulse for 15 seconds, until it turns a pale, fluffy tan.
    - Fold in the last of the cola with a spoon for some fizz, then pour and top with the cherries.
  servingTip: Frosted glasses buy you a few more minutes; serve it with hot dogs or pizza.
  info: With no plain ice in it, the last sip is as strong as the first. Never freeze soda in a sealed can or glass bottle, which can burst. Root beer works by the same method.
  illustrationSpec:
    colors: ['#B07A4C', '#5A2E17']
    texture: frozen
    garnishes: [cherry]
    effects: [straw]

- id: watermelon-slushie
  name: Watermelon Slushie
  sourceId: traditional
  tags: [Frozen, Zero proof, Summer, Kid-friendly, Refreshing]
  glass: Jar
  servings: 4
  prepMinutes: 195
  ingredients:
    - { name: watermelon, amount: 1200, unit: g, note: 'Seedless flesh, plus wedges to garnish' }
    - { name: lime juice, amount: 45, unit: ml }
    - { name: simple syrup, amount: 45, unit: ml }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Cube the watermelon. Freeze two thirds of it in one layer on a lined tray for 3 hours and refrigerate the rest.
    - Liquefy the unfrozen melon in a blender with the lime juice and syrup.
    - Add the frozen cubes a handful at a time, blending until a straw will stand upright in it.
    - Pour into jars and garnish with a watermelon wedge and mint.
  servingTip: Have it as you would at a Thai night market, to put out the fire of a spicy noodle dish.
  info: Using the melon as both the ice and the liquid keeps the flavor undiluted. It is also the answer to the half that will not fit in the refrigerator, as the cubes keep for months in a freezer bag.
  illustrationSpec:
    colors: ['#FD97A0', '#F44D66']
    texture: frozen
    garnishes: [watermelon, mint]
    effects: [straw]

- id: apple-cider-slushie
  name: Apple Cider Slushie
  sourceId: traditional
  tags: [Frozen, Zero proof, Fall, Kid-friendly]
  glass: Can glass
  servings: 4
  prepMinutes: 190
  ingredients:
    - { name: apple cider, amount: 1200, unit: ml, note: Pasteurized }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: ground cinnamon, amount: 0.25, unit: tsp, note: Plus more for dusting }
    - { name: apple, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Whisk the cider, lemon juice and cinnamon together in a wide baking dish.
    - Freeze for 3 hours, scraping the frozen edges into the middle every so often, until only a little liquid is left.
    - Blend for 10 seconds to make the crystals fine enough for a straw.
    - Pour into glasses, dust with cinnamon and add an apple slice.
  servingTip: A warm cider doughnut is the only accompaniment to consider.
  info: Orchards in Michigan and New England sell these in September, when the apples are in but it is still too warm for hot cider. Fresh cider has just the right amount of natural sugar to freeze soft. Buy it pasteurized, because freezing does not make raw cider safe for children.
  illustrationSpec:
    colors: ['#F1C884', '#D4934A']
    texture: frozen
    dusting: cinnamon
    garnishes: [apple]
    effects: [straw]

- id: banana-slush-punch
  name: Banana Slush Punch
  sourceId: traditional
  tags: [Frozen, Punch, Zero proof, Make ahead, Kid-friendly]
  glass: Punch bowl
  servings: 18
  prepMinutes: 555
  ingredients:
    - { name: banana, amount: 360, unit: g, note: 'Ripe, peeled' }
    - { name: pineapple juice, amount: 900, unit: ml }
    - { name: orange juice, amount: 720, unit: ml }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: sugar, amount: 150, unit: g }
    - { name: water, amount: 360, unit: ml }
    - { name: ginger ale, amount: 1500, unit: ml, note: Chilled }
  steps:
    - Blend the bananas with the lemon juice, sugar and water for 45 seconds, until no lumps are left to turn brown.
    - Stir in the pineapple juice and orange juice, seal in freezer bags and freeze them flat for 8 hours.
    - Thaw on the counter for 1 hour, then knead the bags and empty them into a punch bowl.
    - Pour in the ginger ale and break up what is still solid with a potato masher.
  servingTip: It stays cold through a whole reception without ice, so it can go out along with the cake.
  info: A regular of church cookbooks across the American South and Mountain West, it tastes creamy although there is no dairy in it. The base can be frozen a month before you need it.
  illustrationSpec:
    colors: ['#FEEFA8', '#FBD160']
    texture: frozen
    effects: [bubbles]

- id: frozen-irish-coffee
  name: Frozen Irish Coffee
  sourceId: traditional
  tags: [Frozen, Spiked, Creamy, Dessert]
  glass: Irish coffee glass
  servings: 5
  prepMinutes: 8
  ingredients:
    - { name: Irish whiskey, amount: 150, unit: ml }
    - { name: cold brew concentrate, amount: 150, unit: ml }
    - { name: vanilla ice cream, amount: 400, unit: g }
    - { name: coffee liqueur, amount: 75, unit: ml }
    - { name: ice, amount: 400, unit: g }
    - {
        name: ground coffee,
        amount: 0.5,
        unit: tsp,
        note: 'Very fine, for dusting',
        isOptional: true,
      }
  steps:
    - Blend the ice with the whiskey, cold brew concentrate and coffee liqueur for 20 seconds, until finely crushed.
    - Add the ice cream and blend on low for 10 seconds, just until the color is even.
    - Pour into cold glasses and rub a pinch of ground coffee over each.
  servingTip: Make it the dessert after a crawfish boil or a St. Patrick's Day dinner.
  info: The French Quarter bars Molly's at the Market and Erin Rose made this a New Orleans institution, served from a slush machine with grounds on top. It should be icier and thinner than a milkshake.
  illustrationSpec:
    colors: ['#DDBE98', '#B58759']
    texture: frozen
    dusting: cocoa
    effects: [straw]

- id: cholado
  name: Cholado
  sourceId: traditional
  tags: [Frozen, Zero proof, Tropical, Regional, Dessert]
  glass: Pint
  servings: 4
  prepMinutes: 40
  ingredients:
    - { name: passion fruit, amount: 120, unit: g, note: Pulp }
    - { name: blackberries, amount: 150, unit: g }
    - { name: sweetened condensed milk, amount: 120, unit: ml }
    - { name: pineapple, amount: 160, unit: g, note: Diced }
    - { name: strawberries, amount: 160, unit: g, note: Quartered }
    - { name: mango, amount: 160, unit: g, note: Diced }
    - { name: banana, amount: 120, unit: g, note: Sliced }
    - { name: sugar, amount: 60, unit: g }
    - { name: ice, amount: 600, unit: g }
    - { name: shredded coconut, amount: 2, unit: tbsp, note: To top, isOptional: true }
  steps:
    - Mash the blackberries with the sugar and simmer for 5 minutes. Press through a sieve and chill the syrup for 20 minutes.
    - Shave the ice, or pulse it to snow in a blender, and pack it into the lower half of big glasses.
    - Soak it with the blackberry syrup and then the passion fruit pulp.
    - Pile on the pineapple, mango, banana and strawberries.
    - Pour the condensed milk over the fruit and finish with the coconut.
  servingTip: Eat the top with a spoon and drink the rest through a straw; a wafer cookie is the usual flourish.
  info: Part drink and part fruit salad, cholado comes from Jamundí, near Cali in Colombia. The fruit changes from stall to stall, but keep the passion fruit, whose sourness balances all that condensed milk.
  illustrationSpec:
    colors: ['#FDF1D2', '#FBC13C', '#B02562']
    isLayered: true
    texture: frozen
    dusting: coconut
    garnishes: [pineapple, strawberry]
    effects: [straw]

- id: tamarind-piragua
  name: Tamarind Piragua
  sourceId: traditional
  tags: [Frozen, Zero proof, Sour, Regional, Kid-friendly]
  glass: Rocks
  servings: 6
  prepMinutes: 85
  ingredients:
    - { name: tamarind paste, amount: 100, unit: g }
    - { name: sugar, amount: 200, unit: g }
    - { name: water, amount: 300, unit: ml }
    - { name: ice, amount: 1000, unit: g }
    - { name: lime, amount: 6, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Whisk the tamarind, sugar and water in a pan and simmer for 10 minutes, until it lightly coats a spoon.
    - Strain out any fibers and chill the syrup for 1 hour; even slightly warm, it would collapse the ice.
    - Shave the ice, or grind it in small batches in a blender, and heap it into cups.
    - Press each heap into a point with a funnel and pour syrup over until no white shows. Add a lime wedge and a straw.
  servingTip: Set out the syrup in a bottle and let people pour their own; bite the peak first, then sip.
  info: Puerto Rico's piragüeros scrape the ice by hand from a block on a brightly painted cart, and the pointed top tells a piragua from a snow cone. Sweet-sour tamarind is a favorite with adults. The syrup keeps for two weeks chilled.
  illustrationSpec:
    colors: ['#DDA265', '#9B5526']
    texture: frozen
    garnishes: [lime-wedge]
    effects: [straw]
