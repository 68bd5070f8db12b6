- id: red-sangria
  name: Red Sangria
  sourceId: traditional
  tags: [Sangria, Classic, Fruity, Summer, Make ahead]
  glass: Pitcher
  servings: 6
  prepMinutes: 250
  ingredients:
    - { name: red wine, amount: 750, unit: ml, note: Young Garnacha or Tempranillo }
    - { name: brandy, amount: 75, unit: ml }
    - { name: orange, amount: 200, unit: g }
    - { name: apple, amount: 150, unit: g }
    - { name: lemon, amount: 60, unit: g }
    - { name: orange juice, amount: 150, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: soda water, amount: 180, unit: ml, note: Chilled, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Cut the orange and lemon into half-moons and the apple into small cubes.
    - Press the fruit with the sugar and brandy in a pitcher, using a wooden spoon, until the sugar has melted into the juices.
    - Add the wine, orange juice and cinnamon stick and refrigerate for 4 hours.
    - Lighten it with the soda water if you like, and pour over ice with a spoonful of fruit.
  servingTip: Leave the wooden spoon in the pitcher to hold back the fruit, and serve with tortilla española and olives.
  info: An inexpensive, juicy wine makes better sangria than a fine oaked one, whose tannins turn harsh when cold. The rest in the refrigerator is what makes it taste like one drink. For an overnight wait, take the lemon out first.
  illustrationSpec:
    colors: ['#B32742', '#6E1029']
    texture: clear
    ice: cubed
    garnishes: [orange-wheel]
    inclusions: [orange, apple, lemon]

- id: white-sangria
  name: White Sangria
  sourceId: traditional
  tags: [Sangria, Fruity, Refreshing, Summer]
  glass: Pitcher
  servings: 6
  prepMinutes: 130
  ingredients:
    - { name: white wine, amount: 750, unit: ml, note: Verdejo or Sauvignon Blanc }
    - { name: peach, amount: 250, unit: g }
    - { name: orange liqueur, amount: 75, unit: ml }
    - { name: green apple, amount: 130, unit: g }
    - { name: lime, amount: 60, unit: g }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: soda water, amount: 240, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Mix the wine, orange liqueur and syrup in a pitcher.
    - Slice the peaches and apple straight into the wine, so that they have no chance to brown, and chill for 2 hours.
    - Cut the lime into thin wheels and add them with the soda water when you are ready to pour.
    - Serve over ice, with the mint standing in the pitcher.
  servingTip: It is made for garlic shrimp or a seafood paella.
  info: White wine has nothing to hide bitter pith behind, which is why the citrus goes in last. Steer clear of buttery Chardonnay. Out of peach season, ripe pear or melon does the same job.
  illustrationSpec:
    colors: ['#FCF5C8', '#F4DF86']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [peach, apple, lime]
    effects: [bubbles]

- id: rose-sangria
  name: Rosé Sangria
  sourceId: traditional
  tags: [Sangria, Berry, Floral, Brunch, Summer]
  glass: Wine glass
  servings: 6
  prepMinutes: 70
  ingredients:
    - { name: rosé wine, amount: 750, unit: ml, note: 'Dry, chilled' }
    - { name: strawberries, amount: 200, unit: g }
    - { name: elderflower liqueur, amount: 90, unit: ml }
    - { name: raspberries, amount: 100, unit: g }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 210, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: basil, amount: 6, unit: piece, note: 'Small sprigs, to garnish', isOptional: true }
  steps:
    - Spread the raspberries on a plate in the freezer, where they will stay whole instead of clouding the wine.
    - Slice the strawberries into a pitcher and cover them with the rosé, elderflower liqueur and lemon juice.
    - Refrigerate for 1 hour, then add the soda water.
    - Divide the raspberries among wine glasses with a little ice, fill them up and garnish with the basil.
  servingTip: Pour it at a shower or a late brunch, with prosciutto and melon.
  info: Berries give up their flavor quickly, so this is the sangria to make when you have only an hour. The liqueur is the only sweetener, and a deep pink Spanish rosado stands up to it better than a very pale wine.
  illustrationSpec:
    colors: ['#FCC3C4', '#F47F92']
    texture: clear
    ice: cubed
    garnishes: [basil]
    inclusions: [strawberry, raspberry]
    effects: [bubbles]

- id: cava-sangria
  name: Cava Sangria
  sourceId: traditional
  tags: [Sangria, Sparkling, Regional, Aperitif]
  glass: Wine glass
  servings: 6
  prepMinutes: 55
  ingredients:
    - { name: cava, amount: 750, unit: ml, note: 'Brut, well chilled' }
    - { name: Licor 43, amount: 45, unit: ml }
    - { name: brandy, amount: 45, unit: ml }
    - { name: white grape juice, amount: 150, unit: ml }
    - { name: orange, amount: 180, unit: g, note: In quarter slices }
    - { name: green grapes, amount: 120, unit: g, note: Halved }
    - { name: strawberries, amount: 100, unit: g, note: Halved }
    - { name: ice, unit: to_taste }
  steps:
    - Soak the orange, grapes and strawberries in the Licor 43, brandy and grape juice for 45 minutes in the refrigerator.
    - Pour it all into a pitcher with plenty of headroom and add a few large pieces of ice.
    - Open the cava at the table and pour it into the tilted pitcher, as you would a beer.
    - Lift the fruit once with a spoon and fill the glasses right away.
  servingTip: Pour the whole pitcher in one round, with fried calamari or tomato bread.
  info: This is the sangria of Catalonia's seaside restaurants. Sparkling wine cannot sit and steep, so the fruit marinates in the spirits instead. Licor 43 adds vanilla; triple sec gives a sharper result.
  illustrationSpec:
    colors: ['#FDF0B8', '#F7D169']
    texture: clear
    ice: cubed
    garnishes: [green-grape]
    inclusions: [orange, strawberry]
    effects: [bubbles]

- id: apple-cider-sangria
  name: Apple Cider Sangria
  sourceId: traditional
  tags: [Sangria, Fall, Spiced, Make ahead]
  glass: Pitcher
  servings: 8
  prepMinutes: 190
  ingredients:
    - { name: white wine, amount: 750, unit: ml, note: Pinot Grigio or similar }
    - { name: apple cider, amount: 480, unit: ml }
    - { name: apple brandy, amount: 120, unit: ml }
    - { name: apple, amount: 250, unit: g, note: Red-skinned }
    - { name: pear, amount: 170, unit: g, note: Firm }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: ginger ale, amount: 240, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Core and dice the apple and pear, skins on, and turn them in the lemon juice in a large pitcher.
    - Add the cinnamon sticks, apple brandy, cider and wine.
    - Refrigerate for 3 hours, until the cinnamon comes through when you taste it.
    - Stir up the cider's sediment, add the ginger ale and serve over ice.
  servingTip: Make it after apple picking and put out cheddar, sausages and mustard.
  info: Orchard fruit stays crisp in wine, so this one can wait a full day as long as the ginger ale is held back. The cider brings enough sugar on its own. Ordinary brandy is fine if you have no apple brandy.
  illustrationSpec:
    colors: ['#F5D283', '#DEA048']
    texture: cloudy
    ice: cubed
    garnishes: [cinnamon-stick]
    inclusions: [apple]

- id: agua-de-valencia
  name: Agua de Valencia
  sourceId: traditional
  tags: [Punch, Sparkling, Citrus, Regional, Brunch]
  glass: Coupe
  servings: 8
  prepMinutes: 70
  ingredients:
    - { name: cava, amount: 750, unit: ml, note: Chilled }
    - { name: orange juice, amount: 480, unit: ml, note: Freshly squeezed }
    - { name: gin, amount: 60, unit: ml }
    - { name: vodka, amount: 60, unit: ml }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: orange, amount: 8, unit: slice, note: 'Small wheels, to garnish', isOptional: true }
  steps:
    - Strain the orange juice into a pitcher and dissolve the sugar in it now, since sugar added later would make the cava erupt.
    - Stir in the gin and vodka and refrigerate for 1 hour.
    - Add the cava slowly and give it a single gentle turn.
    - Pour into wide coupes and garnish with the orange wheels.
  servingTip: Share a pitcher on a terrace in the early evening, with salted almonds.
  info: Constante Gil first mixed it at Valencia's Café Madrid in 1959. It passes for a Mimosa but is a good deal stronger, and in a city surrounded by orange groves, juice from a carton is unthinkable.
  illustrationSpec:
    colors: ['#FFD35C', '#FCA728']
    texture: cloudy
    garnishes: [orange-wheel]
    effects: [bubbles]

- id: clerico
  name: Clericó
  sourceId: traditional
  tags: [Sangria, Fruity, Regional, Summer]
  glass: Pitcher
  servings: 6
  prepMinutes: 95
  ingredients:
    - { name: white wine, amount: 750, unit: ml, note: Torrontés if possible }
    - { name: peach, amount: 150, unit: g }
    - { name: strawberries, amount: 150, unit: g }
    - { name: orange, amount: 200, unit: g }
    - { name: apple, amount: 150, unit: g }
    - { name: banana, amount: 100, unit: g, note: Firm }
    - { name: sugar, amount: 50, unit: g }
    - { name: ice, unit: to_taste }
  steps:
    - Peel the peach, orange and apple, and cut them and the strawberries into pieces that fit on a teaspoon.
    - Toss with the sugar in a wide pitcher and leave for 20 minutes, until glossy and running with juice.
    - Pour in the wine and chill for 1 hour.
    - Slice in the banana just before serving, add plenty of ice and stir.
  servingTip: Hand out spoons with the glasses while everyone waits for the asado.
  info: Argentina and Uruguay drink clericó at the beach and at their midsummer Christmas. It has no spirits and so much fruit that it is half fruit salad, which is why everything is peeled.
  illustrationSpec:
    colors: ['#FDEBB4', '#FAC47E']
    texture: cloudy
    ice: cubed
    garnishes: [strawberry]
    inclusions: [peach, strawberry, apple]

- id: borgona
  name: Borgoña
  sourceId: traditional
  tags: [Sangria, Berry, Regional, Make ahead]
  glass: Wine glass
  servings: 6
  prepMinutes: 220
  ingredients:
    - { name: red wine, amount: 750, unit: ml, note: Carmenère or Merlot }
    - { name: strawberries, amount: 400, unit: g, note: Very ripe }
    - { name: sugar, amount: 45, unit: g }
    - { name: ice, unit: to_taste, isOptional: true }
  steps:
    - Set aside the best-looking strawberries for the rims and dice the rest finely.
    - Sprinkle them with the sugar, crush about a quarter with a fork and let them stand for 30 minutes.
    - Scrape the fruit and its syrup into a pitcher, add the wine and refrigerate for 3 hours.
    - Stir and pour with plenty of fruit. Set a whole strawberry on each rim, and add a little ice on a hot day.
  servingTip: Serve it with baked beef empanadas, as Chileans do for the September national holidays.
  info: Despite a name that means Burgundy, this is thoroughly Chilean, from a country that is also home to one parent of the garden strawberry. With no citrus or spice, it tastes purely of wine and berries.
  illustrationSpec:
    colors: ['#B81F40', '#700E2A']
    texture: clear
    garnishes: [strawberry]
    inclusions: [strawberry]

- id: melon-con-vino
  name: Melón con Vino
  sourceId: traditional
  tags: [Sangria, Fruity, Regional, Summer]
  glass: Tumbler
  servings: 5
  prepMinutes: 45
  ingredients:
    - { name: honeydew, amount: 600, unit: g, note: 'Flesh from a whole, chilled melon' }
    - { name: white wine, amount: 750, unit: ml, note: 'Sauvignon Blanc, chilled' }
    - { name: powdered sugar, amount: 3, unit: tbsp }
    - { name: ice, unit: to_taste }
  steps:
    - Shave a sliver from the base of the honeydew so that it stands, cut a lid from the top and spoon out the seeds.
    - Scrape the flesh from the walls in curls, without piercing the rind. Leave half inside and keep the rest cold.
    - Stir the powdered sugar into the melon, fill it with wine and refrigerate for 30 minutes.
    - Add ice and share it with straws or ladle it into tumblers, refilling with the remaining wine and fruit.
  servingTip: Pass the melon around at a beach or a barbecue, and cut it up to eat when the wine runs out.
  info: Chileans nickname it melvin and make it with the green melón tuna, a kind of honeydew. Cheap wine is traditional, but the melon has to be properly ripe, with a slight give at the blossom end.
  illustrationSpec:
    colors: ['#EEF6C8', '#C6E294']
    texture: cloudy
    ice: cubed
    garnishes: [honeydew]
    effects: [straw]

- id: pitcher-margaritas
  name: Pitcher Margaritas
  sourceId: traditional
  tags: [Sour, Citrus, Classic, Make ahead, Summer]
  glass: Pitcher
  servings: 8
  prepMinutes: 135
  ingredients:
    - { name: blanco tequila, amount: 420, unit: ml }
    - { name: triple sec, amount: 180, unit: ml }
    - { name: lime juice, amount: 240, unit: ml, note: Freshly squeezed }
    - { name: agave syrup, amount: 45, unit: ml }
    - { name: water, amount: 180, unit: ml }
    - { name: ice, unit: to_taste }
    - {
        name: lime,
        amount: 2,
        unit: piece,
        note: 'Wheels and a wedge, to garnish',
        isOptional: true,
      }
    - { name: coarse salt, unit: to_taste, note: For the rims, isOptional: true }
  steps:
    - Thin the agave syrup with the water in a pitcher, then add the tequila, triple sec and lime juice.
    - Cover and refrigerate for 2 hours, until thoroughly cold.
    - Meanwhile, wet half of each glass's rim with a lime wedge, press it in the salt and leave it to dry.
    - Whisk the pitcher briskly for 10 seconds, drop in the lime wheels and pour over ice.
  servingTip: Line up the salted glasses beside the chips and guacamole, so that guests can pour their own.
  info: The water stands in for the ice that would melt in a shaker, and without it the first sips are harsh. Squeeze the limes on the day of the party, since the juice tastes stale by the next morning.
  illustrationSpec:
    colors: ['#F1F6C9', '#D6E68E']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [lime]

- id: pitcher-mojitos
  name: Pitcher Mojitos
  sourceId: traditional
  tags: [Highball, Herbal, Refreshing, Sparkling, Summer]
  glass: Pitcher
  servings: 8
  prepMinutes: 55
  ingredients:
    - { name: white rum, amount: 360, unit: ml }
    - { name: mint, amount: 40, unit: g, note: On the stem }
    - { name: lime juice, amount: 180, unit: ml }
    - { name: sugar, amount: 110, unit: g }
    - { name: hot water, amount: 120, unit: ml }
    - { name: soda water, amount: 600, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: piece, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Dissolve the sugar in the hot water, push in half of the mint, stems too, and steep for 15 minutes.
    - Strain the syrup into a pitcher, add the rum and lime juice and chill for 30 minutes.
    - Give the remaining mint a twist in your hands and add it with the lime wheels and enough ice to pin them down.
    - Pour in the soda water and pull a long spoon up through it twice.
  servingTip: Serve it in tall glasses of fresh ice, with roast pork sandwiches and plantain chips.
  info: Muddling for a crowd leaves a swamp of torn leaves, while a quick mint syrup flavors every glass equally. The base can be mixed in the morning; hold the fresh mint and soda until people are there.
  illustrationSpec:
    colors: ['#F0F7DE', '#CFE7A8']
    texture: cloudy
    ice: cubed
    garnishes: [mint]
    inclusions: [mint, lime]
    effects: [bubbles]

- id: beer-margaritas
  name: Beer Margaritas
  aliases: [Beergaritas]
  sourceId: traditional
  tags: [Sour, Sparkling, Citrus, Summer]
  glass: Jar
  servings: 8
  prepMinutes: 10
  ingredients:
    - { name: lager, amount: 1065, unit: ml, note: 'Mexican, very cold' }
    - { name: tequila, amount: 240, unit: ml }
    - { name: lime juice, amount: 210, unit: ml }
    - { name: simple syrup, amount: 150, unit: ml }
    - { name: triple sec, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedges, to garnish', isOptional: true }
    - { name: coarse salt, unit: to_taste, note: For the rims, isOptional: true }
  steps:
    - Run a lime wedge around the top of each jar, dip it in the salt and fill the jar with ice.
    - Stir the tequila, lime juice, syrup and triple sec in a pitcher that looks too big for the job.
    - Ease in the lager down the side, pausing whenever the head climbs, and do not stir again.
    - Pour immediately and add a lime wedge to each.
  servingTip: Mix it at kickoff and serve with nachos or wings.
  info: Beer dries a Margarita out and makes it a long drink, but not a weak one. The backyard version uses a can of frozen limeade for the lime and syrup. Avoid hoppy ales, which turn harsh with this much citrus.
  illustrationSpec:
    colors: ['#F8EDA4', '#E8D25E']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [lime-wedge]
    effects: [bubbles]

- id: john-daly-pitcher
  name: John Daly Pitcher
  aliases: [Spiked Arnold Palmer]
  sourceId: traditional
  tags: [Spiked, Iced, Citrus, Summer, Make ahead]
  glass: Pitcher
  servings: 8
  prepMinutes: 80
  ingredients:
    - { name: vodka, amount: 360, unit: ml }
    - { name: black tea, amount: 12, unit: g }
    - { name: lemon juice, amount: 180, unit: ml }
    - { name: sugar, amount: 140, unit: g }
    - { name: hot water, amount: 480, unit: ml, note: Just boiled }
    - { name: water, amount: 720, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Wheels, to garnish', isOptional: true }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Steep the tea in the hot water for 4 minutes and strain it over the sugar in a heatproof pitcher.
    - Stir until clear, then cool it down with the cold water before adding the lemon juice and vodka.
    - Refrigerate for 1 hour.
    - Add the lemon wheels and mint and pour into tall glasses full of ice.
  servingTip: Have it on the porch after a round of golf, with pimento cheese sandwiches.
  info: The Arnold Palmer's unruly relative is named after another golfer. Brewing the tea at double strength keeps it from vanishing behind the lemon, and bourbon in place of vodka gives a warmer, more Southern drink.
  illustrationSpec:
    colors: ['#EDB557', '#C4752A']
    texture: cloudy
    ice: cubed
    garnishes: [mint, lemon-wheel]
    inclusions: [lemon]

- id: freezer-martinis
  name: Freezer Martinis
  sourceId: traditional
  tags: [Spirit-forward, Make ahead, Aperitif]
  glass: Martini
  servings: 8
  prepMinutes: 245
  ingredients:
    - { name: gin, amount: 510, unit: ml, note: A high-proof London dry }
    - { name: dry vermouth, amount: 105, unit: ml }
    - { name: orange bitters, amount: 6, unit: dash }
    - { name: water, amount: 75, unit: ml, note: Filtered }
    - { name: green olives, amount: 8, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Funnel the gin, vermouth, bitters and water into a clean bottle, leaving the neck empty.
    - Cap it, turn it over a few times and freeze for at least 4 hours, along with the glasses.
    - If any crystals have formed, stand the bottle on the counter for 5 minutes and swirl them away.
    - Pour straight into the frosted glasses and add an olive to each.
  servingTip: Pour each one as a guest walks in, and return the bottle to the freezer in between.
  info: It comes out colder and more viscous than stirring could ever make it. The water takes the place of melted ice, but add any more, or use a weak gin, and the bottle will freeze to slush. It keeps for two months.
  illustrationSpec:
    colors: ['#F5FAF6', '#E3EEDC']
    texture: clear
    garnishes: [olive]

- id: terremoto
  name: Terremoto
  sourceId: traditional
  tags: [Float, Sweet, Regional, Tropical]
  glass: Pint
  servings: 6
  prepMinutes: 8
  ingredients:
    - { name: sweet white wine, amount: 1500, unit: ml, note: 'Pipeño or a light Moscato, chilled' }
    - { name: pineapple sorbet, amount: 600, unit: g }
    - { name: grenadine, amount: 60, unit: ml }
    - { name: fernet, amount: 45, unit: ml, isOptional: true }
  steps:
    - Line up large glasses and divide the sorbet among them in firm scoops.
    - Pour the wine slowly over the sorbet, which will lift and froth.
    - Trickle grenadine into each glass, and add a little fernet for those who want a bitter edge.
    - Serve with straws, to be stirred as the sorbet melts.
  servingTip: Eat something first, such as a choripán; a smaller second round is called a réplica, or aftershock.
  info: The name means earthquake, for the way the ground feels when you stand up. It is the drink of Chile's September festivities, made with pipeño, a rustic young wine, and pineapple ice.
  illustrationSpec:
    colors: ['#FCE9A2', '#F9BC62', '#E5484A']
    texture: cloudy
    topping: ice-cream
    toppingColor: '#FDF2B8'
    effects: [straw]
